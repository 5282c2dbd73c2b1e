import fc from 'fast-check';
import {addDays} from '@domain/calendarDate';
import {listScheduledDates} from '@domain/schedule';
import {
  assertProperty,
  dateArbitrary,
  frequencyArbitrary,
} from '../support/domainArbitraries';
import {TODAY} from '../support/domainBuilders';

function listDates(startDate, frequency, endDate = null) {
  return listScheduledDates({startDate, frequency, endDate}, TODAY);
}

test('a lump sum has one date', () => {
  expect(listDates('2021-03-01', null)).toEqual(['2021-03-01']);
});

test('weekly dates keep their weekday across the end of daylight saving time', () => {
  expect(listDates('2024-10-28', 'weekly', '2024-11-11')).toEqual([
    '2024-10-28',
    '2024-11-04',
    '2024-11-11',
  ]);
});

test('bi-weekly dates are 14 days apart', () => {
  expect(listDates('2020-12-18', 'biweekly', '2021-01-28')).toEqual([
    '2020-12-18',
    '2021-01-01',
    '2021-01-15',
  ]);
});

test('a short month uses its last day and does not shift later dates', () => {
  expect(listDates('2020-01-31', 'monthly', '2020-04-30')).toEqual([
    '2020-01-31',
    '2020-02-29',
    '2020-03-31',
    '2020-04-30',
  ]);
});

test.each([null, '2030-01-01'])(
  'the dates stop today when endDate is %s',
  endDate => {
    expect(listDates('2027-01-01', 'weekly', endDate)).toEqual([
      '2027-01-01',
      '2027-01-08',
    ]);
  },
);

test('an end date equal to the start date gives one date', () => {
  expect(listDates('2020-01-31', 'monthly', '2020-01-31')).toEqual([
    '2020-01-31',
  ]);
});

test('an end date before the start date gives no date', () => {
  expect(listDates('2020-01-31', 'weekly', '2020-01-30')).toEqual([]);
});

test('an end date removes exactly the later dates', () => {
  assertProperty(
    dateArbitrary,
    frequencyArbitrary,
    fc.nat(400),
    (startDate, frequency, dayCount) => {
      const endDate = addDays(startDate, dayCount);
      const allDates = listDates(startDate, frequency, addDays(endDate, 62));

      expect(listDates(startDate, frequency, endDate)).toEqual(
        allDates.filter(date => date <= endDate),
      );
    },
  );
});
