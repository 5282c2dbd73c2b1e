export type DecimalMark = '.' | ',';

export type DecimalError =
  | 'empty'
  | 'notNumeric'
  | 'ambiguous'
  | 'tooManyDecimals'
  | 'invalidGrouping'
  | 'outOfRange';

type ParsedDecimal =
  {value: number; error: null} | {value: null; error: DecimalError};

export const MIN_AMOUNT = 1;
export const MAX_AMOUNT = 10_000_000;
const MAX_HOURS_PER_DAY = 24;

const RANGE_CHECKS = {
  amount: (value: number): boolean =>
    value >= MIN_AMOUNT && value <= MAX_AMOUNT,
  hourlyRate: (value: number): boolean => value > 0 && value <= MAX_AMOUNT,
  hoursPerDay: (value: number): boolean =>
    value > 0 && value <= MAX_HOURS_PER_DAY,
};

export type DecimalFieldName = keyof typeof RANGE_CHECKS;

/** Spaces, apostrophes (Swiss grouping) and currency signs such as `€`, `US$` and `USD`. */
const IGNORED_TEXT =
  /[\s'’¢£¥\u20a0-\u20c0]|USD|CHF|kr\.?|zł|(?:US|CA?|AU?|NZ|MX|HK|R|S)?\$/gi;
/** Arabic, Persian, Devanagari, Bengali and full-width digits. */
const NON_ASCII_DIGIT =
  /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\uff10-\uff19]/g;
/** The first code point of each range in `NON_ASCII_DIGIT`. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];
const FINAL_DECIMALS = /[.,](\d{0,2})$/;
const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?(,\d{2})+,\d{3}$/;

function toAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroCodePoint = Math.max(
    ...ZERO_CODE_POINTS.filter(zero => zero <= codePoint),
  );
  return String(codePoint - zeroCodePoint);
}

function normalizeText(text: string): string {
  return text
    .replace(IGNORED_TEXT, '')
    .replace(NON_ASCII_DIGIT, toAsciiDigit)
    .replace('\u066b', '.')
    .replace('−', '-');
}

function findIntegerPartError(integerPart: string): DecimalError | null {
  const isValid = [/^\d*$/, THOUSANDS_GROUPING, INDIAN_GROUPING].some(pattern =>
    pattern.test(integerPart),
  );
  return isValid ? null : 'invalidGrouping';
}

function findSyntaxError(
  text: string,
  decimalMark: DecimalMark,
): DecimalError | null {
  if (text === '') {
    return 'empty';
  }
  if (!/^-?[\d.,]+$/.test(text) || !/\d/.test(text)) {
    return 'notNumeric';
  }
  if (text.startsWith('-')) {
    return 'outOfRange';
  }
  const parts = text.split(decimalMark);
  if (parts.length === 2 && /^\d{3,}$/.test(parts[1])) {
    return THOUSANDS_GROUPING.test(text) ? 'ambiguous' : 'tooManyDecimals';
  }
  return findIntegerPartError(text.replace(FINAL_DECIMALS, ''));
}

/**
 * Reads a number as people type it. A final `.` or `,` before at most two digits is the decimal
 * mark, and other separators must group digits. `decimalMark` is the device's: before exactly
 * three digits it could be either, which is an error.
 */
export function parseDecimalInput(
  text: string,
  fieldName: DecimalFieldName,
  decimalMark: DecimalMark,
): ParsedDecimal {
  const normalizedText = normalizeText(text);
  const error = findSyntaxError(normalizedText, decimalMark);
  if (error) {
    return {value: null, error};
  }
  const [integerPart, decimals = ''] = normalizedText.split(FINAL_DECIMALS);
  const value = Number(`${integerPart.replace(/\D/g, '')}.${decimals}`);
  return RANGE_CHECKS[fieldName](value)
    ? {value, error: null}
    : {value: null, error: 'outOfRange'};
}

function getGroupSeparator(decimalMark: DecimalMark): DecimalMark {
  return decimalMark === '.' ? ',' : '.';
}

/** The text that pre-fills a field. `parseDecimalInput` reads it back as `value`. */
export function formatDecimalInput(
  value: number,
  decimalMark: DecimalMark,
): string {
  const [integerPart, decimals] = value.toFixed(2).split('.');
  const grouped = integerPart.replace(
    /\B(?=(\d{3})+$)/g,
    getGroupSeparator(decimalMark),
  );
  return decimals === '00' ? grouped : `${grouped}${decimalMark}${decimals}`;
}

/**
 * Removes the group separators of `prefilledText` when the user edits its end, so that
 * deleting the last digit of "1,000" gives 100, not 1.00.
 */
export function removePrefilledGrouping(
  prefilledText: string,
  editedText: string,
  decimalMark: DecimalMark,
): string {
  const removeGrouping = (text: string): string =>
    text.replaceAll(getGroupSeparator(decimalMark), '');
  if (editedText === prefilledText.slice(0, -1)) {
    return removeGrouping(editedText);
  }
  if (editedText.slice(0, -1) === prefilledText) {
    return removeGrouping(prefilledText) + editedText.slice(-1);
  }
  return editedText;
}
