import {extent} from 'd3-array';
import fc from 'fast-check';
import {downsampleValues} from '@domain/downsample';
import {assertProperty} from '../support/domainArbitraries';

const valuesArbitrary = fc.array(fc.nat(), {
  minLength: 1,
  maxLength: 200,
  size: 'max',
});
const bucketCountArbitrary = fc.integer({min: 1, max: 20});

test('keeps both ends and the extremes of a bucket, in order', () => {
  expect(downsampleValues([5, 9, 6, 1, 4], 1)).toEqual([
    {fraction: 0, value: 5},
    {fraction: 0.25, value: 9},
    {fraction: 0.75, value: 1},
    {fraction: 1, value: 4},
  ]);
});

test('keeps the overall minimum and maximum', () => {
  assertProperty(
    valuesArbitrary,
    bucketCountArbitrary,
    (values, bucketCount) => {
      const points = downsampleValues(values, bucketCount);

      expect(extent(points, point => point.value)).toEqual(extent(values));
    },
  );
});

test('returns at most two points for each bucket, plus both ends', () => {
  assertProperty(
    valuesArbitrary,
    bucketCountArbitrary,
    (values, bucketCount) => {
      expect(downsampleValues(values, bucketCount).length).toBeLessThanOrEqual(
        2 * bucketCount + 2,
      );
    },
  );
});
