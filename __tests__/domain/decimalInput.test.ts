import fc from 'fast-check';
import {
  formatDecimalInput,
  parseDecimalInput,
  removePrefilledGrouping,
} from '@domain/decimalInput';
import {amountArbitrary, assertProperty} from '../support/domainArbitraries';

const decimalMarkArbitrary = fc.constantFrom('.', ',');

describe('an amount on a device with a decimal point', () => {
  test.each([
    ['1,000', 1000],
    ['$1 000', 1000],
    ['1,000.50', 1000.5],
    ['27,5', 27.5],
    ['1.000,50', 1000.5],
    ['1,00,000', 100_000],
    ['1.000.000', 1_000_000],
    ['1000.', 1000],
    ['1', 1],
    ['10,000,000', 10_000_000],
    ['1000 usd', 1000],
    ['١٢٫٥', 12.5],
    ['۱۹۰', 190],
    ['१९०', 190],
    ['১৯০', 190],
    ['１９０', 190],
  ])('"%s" is %d', (text, expected) => {
    expect(parseDecimalInput(text, 'amount', '.').value).toBe(expected);
  });

  test.each([
    ['', 'empty'],
    [' $ ', 'empty'],
    ['1e3', 'notNumeric'],
    ['5k', 'notNumeric'],
    ['0x10', 'notNumeric'],
    ['.', 'notNumeric'],
    ['1,2,3', 'invalidGrouping'],
    ['0,500', 'invalidGrouping'],
    ['1,0000', 'invalidGrouping'],
    ['12.345', 'ambiguous'],
    ['1234.567', 'tooManyDecimals'],
    ['1,000.505', 'tooManyDecimals'],
    ['-5', 'outOfRange'],
    ['−5', 'outOfRange'],
    ['0.99', 'outOfRange'],
    ['10000001', 'outOfRange'],
  ])('"%s" has the error %s', (text, error) => {
    expect(parseDecimalInput(text, 'amount', '.')).toEqual({
      value: null,
      error,
    });
  });
});

describe('an amount on a device with a decimal comma', () => {
  test.each([
    ['1.000', 1000],
    ['27,50', 27.5],
    ['27.5', 27.5],
    ['1\u202f000,50', 1000.5],
  ])('"%s" is %d', (text, expected) => {
    expect(parseDecimalInput(text, 'amount', ',').value).toBe(expected);
  });

  test('"1,000" is ambiguous', () => {
    expect(parseDecimalInput('1,000', 'amount', ',').error).toBe('ambiguous');
  });
});

test.each([
  '€40',
  '£40',
  '¥40',
  'US$40',
  'C$40',
  'S$40',
  'CHF 40',
  '40 kr.',
  '40 zł',
])('the currency sign in "%s" is ignored', text => {
  expect(parseDecimalInput(text, 'hourlyRate', '.').value).toBe(40);
});

test.each([
  ['hourlyRate', '.01', 0.01],
  ['hoursPerDay', '24', 24],
])('%s accepts "%s"', (fieldName, text, expected) => {
  expect(parseDecimalInput(text, fieldName, '.').value).toBe(expected);
});

test.each([
  ['hourlyRate', '0'],
  ['hourlyRate', '10000001'],
  ['hoursPerDay', '0'],
  ['hoursPerDay', '24.01'],
])('%s refuses "%s" as out of range', (fieldName, text) => {
  expect(parseDecimalInput(text, fieldName, '.').error).toBe('outOfRange');
});

test.each([
  [1000, '.', '1,000'],
  [1_234_567.5, '.', '1,234,567.50'],
  [1000.5, ',', '1.000,50'],
])(
  '%d with the decimal mark "%s" pre-fills as "%s"',
  (value, decimalMark, expected) => {
    expect(formatDecimalInput(value, decimalMark)).toBe(expected);
  },
);

test.each([
  ['1,00', '100'],
  ['1,0005', '10005'],
  ['1,000.', '1000.'],
  ['27,5', '27,5'],
])(
  'editing the pre-filled "1,000" to "%s" gives "%s"',
  (editedText, expected) => {
    expect(removePrefilledGrouping('1,000', editedText, '.')).toBe(expected);
  },
);

test('a pre-filled amount parses to the same value', () => {
  assertProperty(
    amountArbitrary,
    decimalMarkArbitrary,
    (amount, decimalMark) => {
      const text = formatDecimalInput(amount, decimalMark);

      expect(parseDecimalInput(text, 'amount', decimalMark).value).toBe(amount);
    },
  );
});

test.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'])(
  'an amount with cents in the format of %s parses on any device',
  locale => {
    const {format} = new Intl.NumberFormat(locale, {minimumFractionDigits: 2});

    assertProperty(
      amountArbitrary,
      decimalMarkArbitrary,
      (amount, decimalMark) => {
        expect(
          parseDecimalInput(format(amount), 'amount', decimalMark).value,
        ).toBe(amount);
      },
    );
  },
);

test('any text gives an error or an amount in range', () => {
  const textArbitrary = fc.string({unit: fc.constantFrom(...'0159.,- $e')});

  assertProperty(textArbitrary, decimalMarkArbitrary, (text, decimalMark) => {
    const {value, error} = parseDecimalInput(text, 'amount', decimalMark);

    expect(value >= 1 && value <= 10_000_000).toBe(error === null);
  });
});
