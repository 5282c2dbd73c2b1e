import {listChartColumns, selectChartRange} from '@domain/chartRange';
import {TODAY} from '../support/domainBuilders';

function buildSeries(dates) {
  const column = Float64Array.from(dates.keys());
  return {dates, valueColumns: [column], invested: column};
}

const series = buildSeries([
  '2022-01-07',
  '2022-01-08',
  '2026-01-07',
  '2026-01-08',
  '2027-01-07',
]);

test.each([
  ['oneYear', '2026-01-08'],
  ['fiveYears', '2022-01-08'],
  ['max', '2022-01-07'],
])('on 2027-01-08, the range %s starts on %s', (range, expected) => {
  expect(selectChartRange(series, range, TODAY).dates[0]).toBe(expected);
});

test('every column is sliced with the dates', () => {
  const {valueColumns, invested} = selectChartRange(series, 'oneYear', TODAY);

  expect([...valueColumns[0]]).toEqual([3, 4]);
  expect([...invested]).toEqual([3, 4]);
});

test('a scenario younger than the range is shown whole', () => {
  const dates = ['2026-12-01', '2027-01-07'];

  expect(
    selectChartRange(buildSeries(dates), 'fiveYears', TODAY).dates,
  ).toEqual(dates);
});

test('the range of a delisted asset counts back from its last close', () => {
  const delistedSeries = buildSeries([
    '2021-10-26',
    '2021-10-27',
    '2022-10-27',
  ]);

  expect(selectChartRange(delistedSeries, 'oneYear', TODAY).dates).toEqual([
    '2021-10-27',
    '2022-10-27',
  ]);
});

test.each([
  ['start at it', [1000, 12_000], 2],
  ['cross it', [300, 4000], 2],
  ['stay far above it', [10_000, 12_000], 1],
  ['stay far below it', [50, 40], 1],
])(
  'with $1,000 invested, values that %s (%j) give %d lines',
  (_description, values, expectedCount) => {
    const lumpSumSeries = {
      dates: ['2026-01-02', '2026-12-31'],
      valueColumns: [Float64Array.from(values)],
      invested: Float64Array.of(1000, 1000),
    };

    expect(listChartColumns(lumpSumSeries)).toHaveLength(expectedCount);
  },
);
