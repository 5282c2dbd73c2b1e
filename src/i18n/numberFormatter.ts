import type {Currency} from '@domain/currency';
import type {DecimalMark} from '@domain/decimalInput';
import {formatIntlNumber} from './intlCache';

export interface NumberFormatter {
  decimalMark: DecimalMark;
  /** "$1,000.00". A worklet. */
  formatMoney(usd: number): string;
  /** "$1,000" or "$27.50": cents only when there are any. */
  formatAmount(value: number, currency?: Currency): string;
  /** "+$5.00", "−$5.00" or "$0.00". */
  formatMoneyChange(usd: number): string;
  /** "$2.5K", for an axis. */
  formatCompactMoney(usd: number): string;
  /** "$27.33" or "$0.000008". */
  formatPrice(usd: number): string;
  /** "$27.3325": enough digits to check a result by hand. */
  formatExactPrice(usd: number): string;
  /** "36.5865" or "0.0494037". */
  formatUnits(units: number): string;
  formatExactUnits(units: number): string;
  /** "+1,139.0%", "−3.5%" or "0.0%". */
  formatPercentChange(percent: number): string;
  /** "2.0". */
  formatOneDecimal(value: number): string;
  /** "1.00". */
  formatTwoDecimals(value: number): string;
  /** "2,000" or "7.5". */
  formatNumber(value: number): string;
}

const USD = {style: 'currency', currency: 'USD'} as const;
const ONE_DECIMAL = {minimumFractionDigits: 1, maximumFractionDigits: 1};
const TWO_DECIMALS = {minimumFractionDigits: 2, maximumFractionDigits: 2};
const EXACT_SIGNIFICANT_DIGITS = 10;

/** Ascending powers of 1,000. Hermes on iOS has no compact notation. */
type MagnitudeSuffixes = readonly [
  thousand: string,
  million: string,
  billion: string,
  trillion: string,
];

/** The number of decimals that shows `significantDigits` digits of `value`, and at least `minimum`. */
function countDecimals(
  value: number,
  significantDigits: number,
  minimum: number,
): number {
  const integerDigits = Math.floor(Math.log10(value)) + 1;
  return Math.min(Math.max(significantDigits - integerDigits, minimum), 20);
}

/** No sign when `value` rounds to zero at `decimalCount` decimals. */
function getSign(value: number, decimalCount: number): string {
  if (Math.abs(value) < 0.5 / 10 ** decimalCount) {
    return '';
  }
  return value > 0 ? '+' : '−';
}

export function createNumberFormatter(
  locale: string,
  magnitudeSuffixes: MagnitudeSuffixes,
): NumberFormatter {
  function formatUsd(
    usd: number,
    minimumFractionDigits: number,
    maximumFractionDigits: number,
  ): string {
    return formatIntlNumber(usd, locale, {
      ...USD,
      minimumFractionDigits,
      maximumFractionDigits,
    });
  }

  function formatDecimal(value: number, maximumFractionDigits: number): string {
    return formatIntlNumber(value, locale, {maximumFractionDigits});
  }

  return {
    decimalMark: formatDecimal(1.5, 1).includes(',') ? ',' : '.',
    formatMoney: usd => {
      'worklet';
      return formatIntlNumber(usd, locale, USD);
    },
    formatAmount: (value, currency = 'USD') => {
      const decimalCount = value.toFixed(2).endsWith('.00') ? 0 : 2;
      return formatIntlNumber(value, locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: decimalCount,
        maximumFractionDigits: decimalCount,
      });
    },
    formatMoneyChange: usd => getSign(usd, 2) + formatUsd(Math.abs(usd), 2, 2),
    formatCompactMoney: usd => {
      const magnitude = Math.min(
        Math.floor(Math.log10(usd) / 3),
        magnitudeSuffixes.length,
      );
      if (magnitude < 1) {
        return formatUsd(usd, Number.isInteger(usd) ? 0 : 2, 2);
      }
      const lastDigit = /\p{Nd}(?=\P{Nd}*$)/u;
      return formatUsd(usd / 1000 ** magnitude, 0, 5).replace(
        lastDigit,
        `$&${magnitudeSuffixes[magnitude - 1]}`,
      );
    },
    formatPrice: usd =>
      formatUsd(usd, 2, usd < 1 ? countDecimals(usd, 4, 2) : 2),
    formatExactPrice: usd =>
      formatUsd(usd, 2, countDecimals(usd, EXACT_SIGNIFICANT_DIGITS, 2)),
    formatUnits: units => formatDecimal(units, countDecimals(units, 6, 0)),
    formatExactUnits: units =>
      formatDecimal(units, countDecimals(units, EXACT_SIGNIFICANT_DIGITS, 6)),
    formatPercentChange: percent =>
      getSign(percent, 1) +
      formatIntlNumber(Math.abs(percent) / 100, locale, {
        style: 'percent',
        ...ONE_DECIMAL,
      }),
    formatOneDecimal: value => formatIntlNumber(value, locale, ONE_DECIMAL),
    formatTwoDecimals: value => formatIntlNumber(value, locale, TWO_DECIMALS),
    formatNumber: value => formatDecimal(value, 2),
  };
}
