import {getRegionCurrency} from '@domain/currency';

test.each([
  ['DE', 'EUR'],
  ['GB', 'GBP'],
  ['MX', 'MXN'],
  ['AR', 'USD'],
  ['419', 'USD'],
])('the default currency in region %s is %s', (region, expected) => {
  expect(getRegionCurrency(region)).toBe(expected);
});
