import {greatest, least} from 'd3-array';
import type {Asset} from './asset';
import type {CalendarDate} from './calendarDate';
import {getLastDate, type PriceHistory} from './priceHistory';
import {countScheduledDates, MAX_PURCHASES, type Schedule} from './schedule';

export type DateError =
  | {type: 'startNotPast' | 'endBeforeStart' | 'tooManyPurchases'}
  | {type: 'noCommonDates'; asset: Asset; laterAsset: Asset}
  | {
      type: 'beforeHistory' | 'afterHistory';
      asset: Asset;
      suggestedDate: CalendarDate;
    };

/** The dates for which an asset has prices. */
interface Coverage {
  asset: Asset;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

interface DateValidationOptions {
  schedule: Schedule;
  assets: Asset[];
  /** In the order of `assets`; `null` for one that is not loaded. */
  histories: (PriceHistory | null)[];
  today: CalendarDate;
}

/** A loaded history overrides the catalogue's `earliestDate`. */
export function getFirstDate(
  asset: Asset,
  history: PriceHistory | null,
): CalendarDate {
  return history?.dates[0] ?? asset.earliestDate;
}

function findCoverageError(
  startDate: CalendarDate,
  coverages: Coverage[],
): DateError | null {
  const lastToStart = greatest(coverages, coverage => coverage.firstDate);
  const firstToEnd = least(coverages, coverage => coverage.lastDate);
  if (!lastToStart || !firstToEnd) {
    return null;
  }
  if (
    firstToEnd !== lastToStart &&
    firstToEnd.lastDate < lastToStart.firstDate
  ) {
    return {
      type: 'noCommonDates',
      asset: firstToEnd.asset,
      laterAsset: lastToStart.asset,
    };
  }
  if (startDate < lastToStart.firstDate) {
    return {
      type: 'beforeHistory',
      asset: lastToStart.asset,
      suggestedDate: lastToStart.firstDate,
    };
  }
  if (startDate > firstToEnd.lastDate) {
    return {
      type: 'afterHistory',
      asset: firstToEnd.asset,
      suggestedDate: firstToEnd.lastDate,
    };
  }
  return null;
}

export function findDateError({
  schedule,
  assets,
  histories,
  today,
}: DateValidationOptions): DateError | null {
  const {startDate, endDate} = schedule;
  if (startDate >= today) {
    return {type: 'startNotPast'};
  }
  if (endDate !== null && endDate < startDate) {
    return {type: 'endBeforeStart'};
  }
  const coverages = assets.map((asset, index): Coverage => {
    const history = histories[index];
    return {
      asset,
      firstDate: getFirstDate(asset, history),
      lastDate: history ? getLastDate(history) : today,
    };
  });
  const coverageError = findCoverageError(startDate, coverages);
  if (coverageError) {
    return coverageError;
  }
  const lastDate = coverages[0]?.lastDate ?? today;
  const purchaseCount = countScheduledDates(
    schedule,
    lastDate < today ? lastDate : today,
  );
  return purchaseCount > MAX_PURCHASES ? {type: 'tooManyPurchases'} : null;
}
