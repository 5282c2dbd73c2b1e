import type {Asset} from './asset';
import type {CalendarDate} from './calendarDate';
import {findDateError, type DateError} from './dateValidation';
import {getLastDate, type PriceHistory} from './priceHistory';
import type {ScenarioInput} from './scenarioInput';
import {listScheduledDates} from './schedule';
import {simulatePurchases, type Simulation} from './simulation';

export interface Holding {
  asset: Asset;
  simulation: Simulation;
}

export type ScenarioResult =
  /** `holdings` is ranked by current value, highest first. */
  | {status: 'ready'; holdings: Holding[]}
  | {status: 'invalid'; dateError: DateError};

export function findLatestValuationDate(holdings: Holding[]): CalendarDate {
  const dates = holdings.map(({simulation}) => simulation.valuationDate);
  return getLastDate({dates: dates.sort()});
}

/** `histories` is in the order of `input.assets`. */
export function calculateScenario(
  input: ScenarioInput,
  histories: PriceHistory[],
  today: CalendarDate,
): ScenarioResult {
  const {assets, amount} = input;
  const dateError = findDateError({schedule: input, assets, histories, today});
  if (dateError) {
    return {status: 'invalid', dateError};
  }
  const scheduledDates = listScheduledDates(input, today);
  const holdings = assets
    .map((asset, index) => ({
      asset,
      simulation: simulatePurchases(histories[index], scheduledDates, amount),
    }))
    .sort(
      (left, right) =>
        right.simulation.currentValue - left.simulation.currentValue,
    );
  return {status: 'ready', holdings};
}
