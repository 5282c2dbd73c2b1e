import type {CalendarDate} from './calendarDate';
import type {Simulation} from './simulation';

interface Drawdown {
  /** Negative. */
  changePct: number;
  peakDate: CalendarDate;
  troughDate: CalendarDate;
}

/** The largest fall of the close since the first purchase. `null` when it never fell. */
export function calculateMaxDrawdown({
  history,
  purchases,
}: Simulation): Drawdown | null {
  const {dates, closes} = history;
  let drawdown: Drawdown | null = null;
  let minRatio = 1;
  let peakIndex = purchases[0].rowIndex;
  for (let index = peakIndex + 1; index < closes.length; index++) {
    const ratio = closes[index] / closes[peakIndex];
    if (ratio >= 1) {
      peakIndex = index;
    } else if (ratio < minRatio) {
      minRatio = ratio;
      drawdown = {
        changePct: (ratio - 1) * 100,
        peakDate: dates[peakIndex],
        troughDate: dates[index],
      };
    }
  }
  return drawdown;
}
