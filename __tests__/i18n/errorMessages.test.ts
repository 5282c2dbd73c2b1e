import {parseDecimalInput} from '@domain/decimalInput';
import {describeDateError, describeDecimalError} from '@i18n/errorMessages';
import {createLocalizer} from '@i18n/localizer';
import {buildAsset} from '../support/domainBuilders';

const localizer = createLocalizer('en', 'en-US');

test.each([
  ['1,2,3', 'A comma or point is out of place'],
  ['1e3', 'Use digits only, like 1,250.50'],
  ['-5', 'Enter an amount from $1 to $10,000,000'],
  ['0.99', 'Enter an amount from $1 to $10,000,000'],
  ['10000001', 'Enter an amount from $1 to $10,000,000'],
  ['12.345', 'That could be decimals or thousands'],
  ['1.2345', 'Use up to two decimals'],
])('the message for the amount "%s" says "%s"', (text, expected) => {
  const {error} = parseDecimalInput(text, 'amount', '.');

  expect(describeDecimalError(error, 'amount', localizer)).toContain(expected);
});

test("the example in a message uses the device's separators", () => {
  expect(
    describeDecimalError(
      'notNumeric',
      'amount',
      createLocalizer('en', 'de-DE'),
    ),
  ).toContain('1.250,50');
});

describe('a start before the history', () => {
  const error = {
    type: 'beforeHistory',
    asset: buildAsset('BTC-USD', {shortName: 'Bitcoin'}),
    suggestedDate: '2014-09-17',
  };

  test('offers the first date', () => {
    expect(describeDateError(error, 'lump', localizer)).toEqual({
      text: 'Data for this asset starts on Sep 17, 2014',
      suggestion: {label: 'Use Sep 17, 2014', date: '2014-09-17'},
    });
  });

  test('names the asset in a comparison', () => {
    expect(describeDateError(error, 'compare', localizer).text).toBe(
      'Data for Bitcoin starts on Sep 17, 2014',
    );
  });
});

test('the message for too many purchases states the limit', () => {
  expect(
    describeDateError({type: 'tooManyPurchases'}, 'dca', localizer).text,
  ).toContain('more than 2,000 purchases');
});
