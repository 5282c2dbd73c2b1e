export type Trend = 'gain' | 'loss' | 'flat';

/** A change that rounds to zero cents is flat. */
export function getTrend(changeUsd: number): Trend {
  if (Math.abs(changeUsd) < 0.005) {
    return 'flat';
  }
  return changeUsd > 0 ? 'gain' : 'loss';
}
