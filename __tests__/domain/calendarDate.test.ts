import fc from 'fast-check';
import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getWeekday,
  isCalendarDate,
  toLocalDate,
} from '@domain/calendarDate';
import {assertProperty, dateArbitrary} from '../support/domainArbitraries';

test.each(['2021-03-01T00:00:00', '2021-03-01T23:59:59'])(
  'the local time %s is on 2021-03-01',
  localTime => {
    expect(toLocalDate(new Date(localTime))).toBe('2021-03-01');
  },
);

test.each(['2020-02-29', '2000-02-29', '1962-01-02'])(
  '%s is a calendar date',
  text => {
    expect(isCalendarDate(text)).toBe(true);
  },
);

test.each([
  '2021-02-29',
  '1900-02-29',
  '2021-13-01',
  '2021-00-10',
  '2021-01-00',
  '9999-99-99',
  '0021-01-01',
  '2021-3-1',
  '2021-03-01T00:00',
  '',
])('"%s" is not a calendar date', text => {
  expect(isCalendarDate(text)).toBe(false);
});

test.each([
  ['2024-03-09', 2, '2024-03-11'],
  ['2020-02-28', 1, '2020-02-29'],
  ['1970-01-01', -1, '1969-12-31'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2020-01-31', 1, '2020-02-29'],
  ['2021-01-31', 1, '2021-02-28'],
  ['2020-11-15', 2, '2021-01-15'],
  ['2020-03-31', -6, '2019-09-30'],
])('%s plus %i months is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test('2021-03-01 is a Monday', () => {
  expect(getWeekday('2021-03-01')).toBe(1);
});

test('countDaysBetween inverts addDays', () => {
  assertProperty(dateArbitrary, fc.nat(20_000), (date, dayCount) => {
    expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
  });
});

test('countMonthsBetween inverts addMonths', () => {
  assertProperty(dateArbitrary, fc.nat(600), (date, monthCount) => {
    expect(countMonthsBetween(date, addMonths(date, monthCount))).toBe(
      monthCount,
    );
  });
});
