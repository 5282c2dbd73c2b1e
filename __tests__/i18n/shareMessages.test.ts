import {createLocalizer} from '@i18n/localizer';
import {buildShareText} from '@i18n/shareMessages';
import {
  buildAsset,
  buildHistory,
  buildInput,
  simulateSchedule,
} from '../support/domainBuilders';

const asset = buildAsset('AAPL', {shortName: 'Apple'});
const history = buildHistory({'2020-01-02': 100, '2020-01-03': 150});
const holdings = [{asset, simulation: simulateSchedule(history)}];

test('the message has the question, the value and its date', () => {
  const subject = {
    input: buildInput({assets: [asset]}),
    holdings,
    isAmountHidden: false,
  };

  expect(buildShareText(subject, createLocalizer('en', 'en-US'))).toBe(
    'What if I had invested $1,000 in Apple (AAPL) on Jan 2, 2020? As of Jan 3, 2020: $1,500.00 (+50.0%).',
  );
});

describe.each(['en', 'es'])('with the amount hidden, in %s', language => {
  test.each([
    ['lump sum', {}],
    ['DCA', {kind: 'dca', frequency: 'weekly'}],
    [
      'DCA with an end date',
      {kind: 'dca', frequency: 'weekly', endDate: '2020-01-03'},
    ],
    ['comparison', {kind: 'compare', assets: [asset, buildAsset('KO')]}],
  ])(
    'the message for a %s has a percentage and no money figure',
    (_name, overrides) => {
      const subject = {
        input: buildInput(overrides),
        holdings,
        isAmountHidden: true,
      };

      const text = buildShareText(subject, createLocalizer(language, 'en-US'));

      expect(text).toContain('+50.0%');
      expect(text).not.toMatch(/\$|1,?000|500/);
    },
  );
});
