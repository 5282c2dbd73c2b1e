import {
  isCloseCurrent,
  isValidHistory,
  truncateHistory,
} from '@domain/priceHistory';
import {buildHistory} from '../support/domainBuilders';

const history = buildHistory(
  {'2020-01-02': 10, '2020-01-03': 11},
  {'2020-01-02': 1, '2020-01-03': 2},
);

test('ascending dates with positive closes are a valid history', () => {
  expect(isValidHistory(history)).toBe(true);
});

test.each([
  ['no rows', {dates: [], closes: []}],
  ['more closes than dates', {closes: [10, 11, 12]}],
  ['a zero close', {closes: [10, 0]}],
  ['a null close', {closes: [null, 11]}],
  ['a string close', {closes: ['10', 11]}],
  ['a repeated date', {dates: ['2020-01-02', '2020-01-02']}],
  ['descending dates', {dates: ['2020-01-03', '2020-01-02']}],
  ['a malformed date', {dates: ['2020-01-02', '2020-1-3']}],
  ['descending ex-dates', {dividends: [...history.dividends].reverse()}],
  [
    'a negative dividend',
    {dividends: [{exDate: '2020-01-03', amountPerShare: -1}]},
  ],
])('a history with %s is invalid', (_description, overrides) => {
  expect(isValidHistory({...history, ...overrides})).toBe(false);
});

test('a close is current at 5 days old', () => {
  expect(isCloseCurrent('2022-10-27', '2022-11-01')).toBe(true);
});

test('a close is not current at 6 days old', () => {
  expect(isCloseCurrent('2022-10-27', '2022-11-02')).toBe(false);
});

test('truncation keeps the closes and dividends through the last date', () => {
  expect(truncateHistory(history, '2020-01-02')).toEqual({
    dates: ['2020-01-02'],
    closes: [10],
    dividends: [{exDate: '2020-01-02', amountPerShare: 1}],
  });
});
