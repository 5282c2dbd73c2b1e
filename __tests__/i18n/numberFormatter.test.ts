import {createNumberFormatter} from '@i18n/numberFormatter';

function createFormatter(locale) {
  return createNumberFormatter(locale, ['K', 'M', 'B', 'T']);
}

test.each([
  ['formatMoney', 12_390.0119, '$12,390.01'],
  ['formatMoney', 27.125, '$27.13'],
  ['formatMoney', 0, '$0.00'],
  ['formatAmount', 1000, '$1,000'],
  ['formatAmount', 27.5, '$27.50'],
  ['formatMoneyChange', 5, '+$5.00'],
  ['formatMoneyChange', -5, '−$5.00'],
  ['formatMoneyChange', -0.001, '$0.00'],
  ['formatMoneyChange', -0.005, '−$0.01'],
  ['formatCompactMoney', 0.5, '$0.50'],
  ['formatCompactMoney', 999, '$999'],
  ['formatCompactMoney', 1000, '$1K'],
  ['formatCompactMoney', 1002.5, '$1.0025K'],
  ['formatCompactMoney', 2_500_000, '$2.5M'],
  ['formatCompactMoney', 2e15, '$2,000T'],
  ['formatPrice', 27.3325, '$27.33'],
  ['formatPrice', 0.128348, '$0.1283'],
  ['formatPrice', 0.000008, '$0.000008'],
  ['formatExactPrice', 27.3325, '$27.3325'],
  ['formatUnits', 36.5864813, '36.5865'],
  ['formatUnits', 0.0494036586, '0.0494037'],
  ['formatUnits', 12_500_000, '12,500,000'],
  ['formatExactUnits', 36.586481295, '36.5864813'],
  ['formatPercentChange', 1139, '+1,139.0%'],
  ['formatPercentChange', -90, '−90.0%'],
  ['formatPercentChange', -0.04, '0.0%'],
  ['formatOneDecimal', 10, '10.0'],
  ['formatNumber', 2000, '2,000'],
])('in en-US, %s(%d) is "%s"', (functionName, value, expected) => {
  expect(createFormatter('en-US')[functionName](value)).toBe(expected);
});

test.each([
  ['formatMoney', 1000.5, '1.000,50\u00a0$'],
  ['formatCompactMoney', 2500, '2,5K\u00a0$'],
  ['formatPercentChange', -3.5, '−3,5\u00a0%'],
])('in de-DE, %s(%d) is "%s"', (functionName, value, expected) => {
  expect(createFormatter('de-DE')[functionName](value)).toBe(expected);
});

test('compact money keeps its suffix after non-Latin digits', () => {
  expect(createFormatter('ar-EG').formatCompactMoney(2_500_000)).toContain(
    '٢٫٥M',
  );
});

test('an hourly rate has the sign of its own currency', () => {
  expect(createFormatter('en-US').formatAmount(40, 'EUR')).toBe('€40');
});

test.each([
  ['en-US', '.'],
  ['es-MX', '.'],
  ['es-ES', ','],
  ['de-DE', ','],
])('the decimal mark of %s is "%s"', (locale, expected) => {
  expect(createFormatter(locale).decimalMark).toBe(expected);
});
