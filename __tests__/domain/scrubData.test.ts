import {buildScrubData, readScrubPoint} from '@domain/scrubData';

const data = buildScrubData({
  dates: ['2020-01-02', '2020-01-03', '2020-01-06'],
  valueColumns: [
    Float64Array.of(100, 110.01, 120),
    Float64Array.of(100, 90, 80),
  ],
  invested: Float64Array.of(100, 100, 200),
});

test('a point has the exact date and values at its index', () => {
  expect(readScrubPoint(data, 1)).toEqual({
    fraction: 0.5,
    date: '2020-01-03',
    values: [110.01, 90],
    invested: 100,
  });
});

test.each([
  [-1, '2020-01-02'],
  [3, '2020-01-06'],
])('index %d is clamped to the point of %s', (index, expected) => {
  expect(readScrubPoint(data, index).date).toBe(expected);
});

test('the only point of a series is at its end', () => {
  const column = Float64Array.of(100);
  const series = {
    dates: ['2020-01-02'],
    valueColumns: [column],
    invested: column,
  };

  expect(readScrubPoint(buildScrubData(series), 0).fraction).toBe(1);
});
