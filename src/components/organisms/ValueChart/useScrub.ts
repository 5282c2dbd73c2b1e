import {useMemo} from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {
  buildScrubData,
  readScrubPoint,
  type ScrubData,
  type ScrubPoint,
} from '@domain/scrubData';
import type {ChartSeries} from '@domain/valueSeries';

export interface Scrub {
  data: ScrubData;
  /** `null` at rest. */
  activeIndex: SharedValue<number | null>;
  /** The point at `activeIndex`, or `lastPoint` at rest. */
  point: DerivedValue<ScrubPoint>;
  lastPoint: ScrubPoint;
}

/** Scrub state that lives on the UI thread, so that a scrub causes no React render. */
export function useScrub(series: ChartSeries): Scrub {
  const data = useMemo(() => buildScrubData(series), [series]);
  const activeIndex = useSharedValue<number | null>(null);
  const point = useDerivedValue(() =>
    readScrubPoint(data, activeIndex.get() ?? data.lastIndex),
  );
  return {
    data,
    activeIndex,
    point,
    lastPoint: readScrubPoint(data, data.lastIndex),
  };
}
