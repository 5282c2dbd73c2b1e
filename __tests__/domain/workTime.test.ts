import fc from 'fast-check';
import {calculateWorkTime, getWorkTimeBucket} from '@domain/workTime';
import {assertProperty} from '../support/domainArbitraries';

test.each([
  [0, 0, 'hours'],
  [200, 4, 'hours'],
  [400, 1, 'days'],
  [1800, 4.5, 'days'],
  [2000, 1, 'weeks'],
  [102_000, 51, 'weeks'],
  [104_000, 1, 'years'],
])('a gain of $%d at $50 an hour is %d %s', (gain, unitCount, unit) => {
  expect(calculateWorkTime(gain, 50, 8)).toMatchObject({unit, unitCount});
});

test('$4,000 at EUR 40 an hour and 1.25 USD per EUR is 2 weeks, or 10 days', () => {
  expect(calculateWorkTime(4000, 40 * 1.25, 8)).toEqual({
    unit: 'weeks',
    unitCount: 2,
    days: 10,
  });
});

test('a loss is a positive duration', () => {
  expect(calculateWorkTime(-800, 50, 8).days).toBe(2);
});

test('a shorter workday gives more days', () => {
  expect(calculateWorkTime(800, 50, 4).days).toBe(4);
});

test('exactly 40 hours of pay is one week at any rate', () => {
  assertProperty(fc.integer({min: 1, max: 100_000}), rateCents => {
    expect(
      calculateWorkTime((rateCents * 40) / 100, rateCents / 100, 8).unit,
    ).toBe('weeks');
  });
});

test.each([
  [0.99, 'underDay'],
  [1, 'overDay'],
  [5, 'overWeek'],
  [21, 'overWeek'],
  [22, 'overMonth'],
  [260, 'overYear'],
  [2600, 'overDecade'],
])('%d days are in the bucket %s', (days, expected) => {
  expect(getWorkTimeBucket({days})).toBe(expected);
});
