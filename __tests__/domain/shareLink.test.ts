import fc from 'fast-check';
import {buildShareLink, parseShareLink} from '@domain/shareLink';
import {
  amountArbitrary,
  assertProperty,
  dateArbitrary,
  frequencyArbitrary,
} from '../support/domainArbitraries';
import {buildAsset, buildInput} from '../support/domainBuilders';

const BASE_URL = 'https://hindworth.test';
const QUERY = 'kind=lump&assets=AAPL&startDate=2021-03-01&amount=1000';

function buildLink(overrides, isAmountHidden = false) {
  const input = buildInput({startDate: '2021-03-01', ...overrides});
  return buildShareLink(BASE_URL, input, {isAmountHidden});
}

/** The first of two equal parameter names wins, so `parameters` overrides `QUERY`. */
function parseWithParameters(parameters) {
  return parseShareLink(`${BASE_URL}/share?${parameters}&${QUERY}`);
}

describe('building', () => {
  test('a lump sum link has the inputs and the attribution', () => {
    expect(buildLink({})).toBe(
      'https://hindworth.test/share?kind=lump&assets=AAPL&startDate=2021-03-01&amount=1000&src=share&medium=card',
    );
  });

  test('a DCA link adds the frequency and the end date', () => {
    expect(
      buildLink({kind: 'dca', frequency: 'monthly', endDate: '2022-03-01'}),
    ).toContain('&frequency=monthly&endDate=2022-03-01&');
  });

  test('a comparison separates its assets with commas', () => {
    const assets = [buildAsset('BRK-B'), buildAsset('BTC-USD')];

    expect(buildLink({kind: 'compare', assets})).toContain(
      '&assets=BRK-B,BTC-USD&',
    );
  });

  test('a hidden amount is left out', () => {
    expect(buildLink({}, true)).toBe(
      'https://hindworth.test/share?kind=lump&assets=AAPL&startDate=2021-03-01&src=share&medium=card',
    );
  });
});

describe('parsing', () => {
  test.each([
    `${BASE_URL}/share?${QUERY}`,
    `${BASE_URL}/share/?${QUERY}#fragment`,
    `${BASE_URL}/share?utm_source=%&${QUERY}`,
    `hindworth://share?${QUERY}`,
  ])('reads %s', url => {
    expect(parseShareLink(url)).toEqual({
      kind: 'lump',
      symbols: ['AAPL'],
      startDate: '2021-03-01',
      endDate: null,
      frequency: null,
      amount: 1000,
      hasInvalidParameter: false,
    });
  });

  test.each([
    `${BASE_URL}/privacy`,
    `${BASE_URL}/shared?${QUERY}`,
    `other://share?${QUERY}`,
    '',
  ])('"%s" is not a share link', url => {
    expect(parseShareLink(url)).toBeNull();
  });

  test.each([
    ['startDate=2021-02-30', {startDate: null}],
    ['amount=1e3', {amount: null}],
    ['amount=10000001', {amount: null}],
    ['amount=%E0%A4', {amount: null}],
    ['assets=../x', {symbols: [null]}],
    ['assets=KO,SPY', {symbols: ['KO']}],
    ['kind=other', {kind: 'lump'}],
    ['kind=dca&frequency=daily', {kind: 'dca', frequency: null}],
    [
      'kind=dca&frequency=weekly&endDate=x',
      {kind: 'dca', frequency: 'weekly', endDate: null},
    ],
    ['kind=compare&assets=KO,ko', {kind: 'compare', symbols: ['KO', null]}],
    ['kind=compare&assets=KO', {kind: 'compare', symbols: ['KO', null]}],
    [
      'kind=compare&assets=A,B,C,D,E,F',
      {kind: 'compare', symbols: ['A', 'B', 'C', 'D', 'E']},
    ],
  ])('flags %s and keeps the valid parameters', (parameters, expected) => {
    expect(parseWithParameters(parameters)).toEqual({
      ...parseWithParameters(''),
      ...expected,
      hasInvalidParameter: true,
    });
  });

  test('normalizes escaped commas, letter case and share classes', () => {
    expect(
      parseWithParameters('kind=compare&assets=brk.b%2C%20ko').symbols,
    ).toEqual(['BRK-B', 'KO']);
  });

  test('a lump sum ignores DCA parameters', () => {
    expect(
      parseWithParameters('frequency=weekly&endDate=2022-01-03'),
    ).toMatchObject({
      frequency: null,
      endDate: null,
      hasInvalidParameter: false,
    });
  });

  test('any query gives at least one asset slot', () => {
    assertProperty(fc.string(), query => {
      expect(
        parseShareLink(`hindworth://share?assets=${query}`).symbols,
      ).not.toHaveLength(0);
    });
  });
});

function createAssetsArbitrary(minLength, maxLength) {
  return fc
    .uniqueArray(fc.stringMatching(/^[A-Z0-9]{1,6}(-[A-Z]{1,3})?$/), {
      minLength,
      maxLength,
    })
    .map(symbols => symbols.map(symbol => buildAsset(symbol)));
}

test.each([
  ['lump', {assets: createAssetsArbitrary(1, 1)}],
  [
    'dca',
    {
      assets: createAssetsArbitrary(1, 1),
      frequency: frequencyArbitrary,
      endDate: fc.option(dateArbitrary),
    },
  ],
  ['compare', {assets: createAssetsArbitrary(2, 5)}],
])('a %s link parses to the input that built it', (kind, arbitraries) => {
  const inputArbitrary = fc
    .record({
      kind: fc.constant(kind),
      startDate: dateArbitrary,
      amount: amountArbitrary,
      ...arbitraries,
    })
    .map(buildInput);

  assertProperty(inputArbitrary, fc.boolean(), (input, isAmountHidden) => {
    const {assets, amount, ...otherFields} = input;

    expect(parseShareLink(buildLink(input, isAmountHidden))).toEqual({
      ...otherFields,
      symbols: assets.map(asset => asset.symbol),
      amount: isAmountHidden ? null : amount,
      hasInvalidParameter: false,
    });
  });
});
