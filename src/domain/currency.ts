/** The currencies of an hourly rate, as ISO 4217 codes. */
// prettier-ignore
export const CURRENCIES = [
  'USD', 'EUR', 'GBP', 'AUD', 'CAD', 'CHF', 'DKK', 'HKD', 'JPY',
  'MXN', 'NOK', 'NZD', 'PLN', 'SEK', 'SGD', 'TRY', 'ZAR',
] as const;
export type Currency = (typeof CURRENCIES)[number];

// prettier-ignore
const EURO_REGIONS = [
  'AT', 'BE', 'BG', 'CY', 'DE', 'EE', 'ES', 'FI', 'FR', 'GR', 'HR',
  'IE', 'IT', 'LT', 'LU', 'LV', 'MT', 'NL', 'PT', 'SI', 'SK',
];

/** USD when the region's own currency is not offered. */
export function getRegionCurrency(region: string): Currency {
  if (EURO_REGIONS.includes(region)) {
    return 'EUR';
  }
  // A national currency's code starts with its region's code.
  return CURRENCIES.find(currency => currency.slice(0, 2) === region) ?? 'USD';
}
