import {findDateError} from '@domain/dateValidation';
import {
  buildAsset,
  buildHistory,
  buildInput,
  TODAY,
} from '../support/domainBuilders';

/** A `null` range is a history that is not loaded. */
function findError(schedule, dateRangesBySymbol, today = TODAY) {
  return findDateError({
    schedule: buildInput(schedule),
    assets: Object.keys(dateRangesBySymbol).map(symbol =>
      buildAsset(symbol, {earliestDate: '1980-12-12'}),
    ),
    histories: Object.values(dateRangesBySymbol).map(
      range => range && buildHistory({[range[0]]: 1, [range[1]]: 1}),
    ),
    today,
  });
}

test('yesterday is a valid start', () => {
  expect(findError({startDate: '2027-01-07'}, {AAPL: null})).toBeNull();
});

test.each(['2027-01-08', '2027-01-09'])(
  'a start on %s is not in the past',
  startDate => {
    expect(findError({startDate}, {})).toEqual({type: 'startNotPast'});
  },
);

test('an end before the start is an error', () => {
  expect(
    findError({startDate: '2020-01-02', endDate: '2020-01-01'}, {}),
  ).toEqual({type: 'endBeforeStart'});
});

test('a start before earliestDate suggests that date', () => {
  expect(findError({startDate: '1980-12-11'}, {AAPL: null})).toMatchObject({
    type: 'beforeHistory',
    suggestedDate: '1980-12-12',
  });
});

test('a loaded history overrides earliestDate', () => {
  expect(
    findError({startDate: '1985-01-02'}, {AAPL: ['1990-01-02', '2027-01-07']}),
  ).toMatchObject({type: 'beforeHistory', suggestedDate: '1990-01-02'});
});

test('a Saturday start, checked on Sunday, suggests the Friday', () => {
  expect(
    findError(
      {startDate: '2027-01-09'},
      {AAPL: ['1990-01-02', '2027-01-08']},
      '2027-01-10',
    ),
  ).toMatchObject({type: 'afterHistory', suggestedDate: '2027-01-08'});
});

test('a comparison names the asset that starts last and suggests its first date', () => {
  const ranges = {
    AMZN: ['1997-05-15', '2027-01-07'],
    PTON: ['2019-09-26', '2027-01-07'],
    AAPL: null,
  };

  expect(findError({startDate: '1995-01-03'}, ranges)).toMatchObject({
    type: 'beforeHistory',
    asset: {symbol: 'PTON'},
    suggestedDate: '2019-09-26',
  });
});

test('histories that do not overlap have no common date', () => {
  const ranges = {
    ARM: ['2023-09-14', '2027-01-07'],
    TWTR: ['2013-11-07', '2022-10-27'],
  };

  expect(findError({}, ranges)).toMatchObject({
    type: 'noCommonDates',
    asset: {symbol: 'TWTR'},
    laterAsset: {symbol: 'ARM'},
  });
});

describe('purchase limit', () => {
  // Purchase 2,000 is on 2018-04-27.
  const weekly = {startDate: '1980-01-04', frequency: 'weekly'};
  const ranges = {KO: ['1970-01-02', '2027-01-07']};

  test('allows exactly 2,000 purchases', () => {
    expect(findError({...weekly, endDate: '2018-05-03'}, ranges)).toBeNull();
  });

  test('refuses 2,001 purchases', () => {
    expect(findError({...weekly, endDate: '2018-05-04'}, ranges)).toEqual({
      type: 'tooManyPurchases',
    });
  });

  test('does not count dates after a delisting', () => {
    expect(findError(weekly, {KO: ['1970-01-02', '2018-04-27']})).toBeNull();
  });

  test('does not count a close dated after today', () => {
    expect(
      findError(weekly, {KO: ['1970-01-02', '2018-05-04']}, '2018-05-03'),
    ).toBeNull();
  });
});
