import {calculateWorkTime} from '@domain/workTime';
import {createLocalizer} from '@i18n/localizer';
import {
  buildDefaultTitle,
  describeGain,
  describeInput,
  describeUnits,
  describeWorkDuration,
} from '@i18n/scenarioMessages';
import {buildAsset, buildInput} from '../support/domainBuilders';

const localizer = createLocalizer('en', 'en-US');

test.each([
  ['$1,000 on Jan 2, 2020', {}],
  ['$1,000 monthly since Jan 2, 2020', {kind: 'dca', frequency: 'monthly'}],
  [
    '$1,000 weekly, Jan 2, 2020 to Apr 30, 2020',
    {kind: 'dca', frequency: 'weekly', endDate: '2020-04-30'},
  ],
  ['$1,000 in each on Jan 2, 2020', {kind: 'compare'}],
])('an input is summarized as "%s"', (expected, overrides) => {
  expect(describeInput(buildInput(overrides), localizer)).toBe(expected);
});

test('an asset name in a title is not HTML-escaped', () => {
  const input = buildInput({assets: [buildAsset('T', {shortName: 'AT&T'})]});

  expect(buildDefaultTitle(input, localizer)).toBe('AT&T since 2020');
});

test('a gain of −0.001 has no sign', () => {
  expect(describeGain({gain: -0.001, gainPct: -0.0001}, localizer)).toBe(
    '$0.00 (0.0%)',
  );
});

test.each([
  ['1', 'AAPL', '1 share'],
  ['2.5', 'AAPL', '2.5 shares'],
  ['0.05', 'BTC-USD', '0.05 BTC'],
])('%s units of %s are "%s"', (unitsText, symbol, expected) => {
  expect(describeUnits(unitsText, buildAsset(symbol), localizer)).toBe(
    expected,
  );
});

test.each([
  [200, '4.0 hours'],
  [4000, '2.0 weeks'],
])('a gain of $%d at $50 an hour is "%s"', (gain, expected) => {
  expect(describeWorkDuration(calculateWorkTime(gain, 50, 8), localizer)).toBe(
    expected,
  );
});
