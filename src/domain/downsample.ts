interface SamplePoint {
  /** The position along the series, from 0 to 1. */
  fraction: number;
  value: number;
}

/**
 * Keeps the first and last of `values`, and the minimum and maximum of each of
 * `bucketCount` buckets. A single value becomes a horizontal line.
 */
export function downsampleValues(
  values: ArrayLike<number>,
  bucketCount: number,
): SamplePoint[] {
  const lastIndex = values.length - 1;
  const bucketSize = Math.ceil(values.length / bucketCount);
  const indexes: number[] = [];
  for (let start = 1; start < lastIndex; start += bucketSize) {
    const end = Math.min(start + bucketSize, lastIndex);
    indexes.push(...findExtremeIndexes(values, start, end));
  }
  return [
    {fraction: 0, value: values[0]},
    ...indexes.map(index => ({
      fraction: index / lastIndex,
      value: values[index],
    })),
    {fraction: 1, value: values[lastIndex]},
  ];
}

/** The distinct indexes of the minimum and maximum in `start` to `end` (exclusive), ascending. */
function findExtremeIndexes(
  values: ArrayLike<number>,
  start: number,
  end: number,
): number[] {
  let minIndex = start;
  let maxIndex = start;
  let min = values[start];
  let max = min;
  for (let index = start + 1; index < end; index++) {
    const value = values[index];
    if (value < min) {
      min = value;
      minIndex = index;
    } else if (value > max) {
      max = value;
      maxIndex = index;
    }
  }
  return minIndex === maxIndex
    ? [minIndex]
    : [Math.min(minIndex, maxIndex), Math.max(minIndex, maxIndex)];
}
