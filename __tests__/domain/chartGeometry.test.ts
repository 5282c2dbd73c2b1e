import fc from 'fast-check';
import {buildChartGeometry, getIndexAtX, getY} from '@domain/chartGeometry';
import {assertProperty, historyArbitrary} from '../support/domainArbitraries';

// The plot area is 100 × 100, from (2, 8).
const SIZE = {width: 108, height: 116};

test('a line spans the plot area from its minimum to its maximum', () => {
  expect(buildChartGeometry([[100, 300, 200]], SIZE).lines).toEqual([
    {
      path: 'M2.0,108.0L52.0,8.0L102.0,58.0',
      areaPath: 'M2.0,108.0L52.0,8.0L102.0,58.0V116H2Z',
      endPoint: {x: 102, y: 58},
    },
  ]);
});

test('all lines share one scale', () => {
  expect(
    buildChartGeometry(
      [
        [100, 300],
        [100, 50],
      ],
      SIZE,
    ).scale,
  ).toMatchObject({min: 50, max: 300});
});

test('a single value is a horizontal line in the middle', () => {
  expect(buildChartGeometry([[1000]], SIZE).lines[0].path).toBe(
    'M2.0,58.0L102.0,58.0',
  );
});

test.each([
  [1000, 'linear'],
  [1001, 'log'],
])(
  'values from 100 to %d get a %s scale when log is preferred',
  (max, expected) => {
    expect(buildChartGeometry([[100, max]], SIZE, 'log').scale.type).toBe(
      expected,
    );
  },
);

test('a log scale spaces equal ratios equally', () => {
  expect(buildChartGeometry([[10, 100, 1000]], SIZE, 'log').lines[0].path).toBe(
    'M2.0,108.0L52.0,58.0L102.0,8.0',
  );
});

test.each([
  ['linear', [5000, 10_000]],
  ['log', [1000, 10_000]],
])('a %s scale has round grid values', (scaleType, expected) => {
  expect(
    buildChartGeometry([[900, 12_390]], SIZE, scaleType).gridValues,
  ).toEqual(expected);
});

test.each([
  [-50, 0],
  [16, 1],
  [18, 2],
  [500, 10],
])('a touch at x=%d selects index %d of 0 to 10', (x, expected) => {
  expect(getIndexAtX(SIZE, x, 10)).toBe(expected);
});

test('every exact value is inside the chart after downsampling', () => {
  assertProperty(
    historyArbitrary,
    fc.constantFrom('linear', 'log'),
    ({closes}, scaleType) => {
      const {scale} = buildChartGeometry(
        [closes],
        {...SIZE, width: 12},
        scaleType,
      );

      const yValues = closes.map(close => getY(scale, close));

      expect(Math.min(...yValues)).toBeGreaterThanOrEqual(8);
      expect(Math.max(...yValues)).toBeLessThanOrEqual(108);
    },
  );
});
