import {ticks} from 'd3-array';
import {downsampleValues} from './downsample';
import {roundToCents} from './money';

export type ScaleType = 'linear' | 'log';

export interface ChartSize {
  width: number;
  height: number;
}

/** Plain data, so that the UI thread can position the scrub cursor. */
export interface ChartScale extends ChartSize {
  type: ScaleType;
  min: number;
  max: number;
}

export interface LineGeometry {
  path: string;
  /** `path`, closed along the bottom edge. */
  areaPath: string;
  endPoint: {x: number; y: number};
}

export interface ChartGeometry {
  scale: ChartScale;
  lines: LineGeometry[];
  gridValues: number[];
  isLogScaleAvailable: boolean;
}

/** Keeps the stroke and the end marker inside the chart's bounds. */
const PADDING = {left: 2, right: 6, vertical: 8};
const BUCKET_WIDTH = 3;
const GRID_LINE_COUNT = 3;
const LOG_SCALE_MIN_RATIO = 10;

export function getX({width}: ChartSize, fraction: number): number {
  'worklet';
  return PADDING.left + fraction * (width - PADDING.left - PADDING.right);
}

export function getY(
  {type, min, max, height}: ChartScale,
  value: number,
): number {
  'worklet';
  // Values within a cent of each other are drawn as a horizontal line.
  if (max - min < 0.01) {
    return height / 2;
  }
  const fraction =
    type === 'log'
      ? Math.log(value / min) / Math.log(max / min)
      : (value - min) / (max - min);
  return PADDING.vertical + (1 - fraction) * (height - 2 * PADDING.vertical);
}

/** The index, from 0 to `lastIndex`, of the point nearest to `x`. */
export function getIndexAtX(
  size: ChartSize,
  x: number,
  lastIndex: number,
): number {
  'worklet';
  const fraction = (x - getX(size, 0)) / (getX(size, 1) - getX(size, 0));
  return Math.round(Math.min(Math.max(fraction, 0), 1) * lastIndex);
}

function listGridValues({type, min, max}: ChartScale): number[] {
  const values =
    type === 'log'
      ? ticks(Math.log10(min), Math.log10(max), GRID_LINE_COUNT)
          .filter(Number.isInteger)
          .map(exponent => 10 ** exponent)
      : ticks(min, max, GRID_LINE_COUNT);
  // A label shows whole cents.
  return values.filter(value => value === roundToCents(value));
}

/** Fits `columns` into `size` on one scale, which is linear unless they span more than tenfold. */
export function buildChartGeometry(
  columns: ArrayLike<number>[],
  size: ChartSize,
  preferredScaleType: ScaleType = 'linear',
): ChartGeometry {
  const bucketCount = Math.max(1, Math.round(size.width / BUCKET_WIDTH));
  const samples = columns.map(column => downsampleValues(column, bucketCount));
  const values = samples.flat().map(point => point.value);
  const min = Math.min(...values);
  const max = Math.max(...values);
  const isLogScaleAvailable = max > min * LOG_SCALE_MIN_RATIO;
  const type = isLogScaleAvailable ? preferredScaleType : 'linear';
  const scale: ChartScale = {...size, type, min, max};

  const lines = samples.map((points): LineGeometry => {
    const coordinates = points.map(
      ({fraction, value}) =>
        `${getX(scale, fraction).toFixed(1)},${getY(scale, value).toFixed(1)}`,
    );
    const path = `M${coordinates.join('L')}`;
    return {
      path,
      areaPath: `${path}V${size.height}H${getX(scale, 0)}Z`,
      endPoint: {
        x: getX(scale, 1),
        y: getY(scale, points[points.length - 1].value),
      },
    };
  });
  return {scale, lines, gridValues: listGridValues(scale), isLogScaleAvailable};
}
