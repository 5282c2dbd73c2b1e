import type {Asset} from './asset';
import type {CalendarDate} from './calendarDate';
import {getLastDate, type PriceHistory} from './priceHistory';
import type {ScenarioInput} from './scenarioInput';
import {calculateScenario, type Holding} from './scenarioResult';
import type {Simulation} from './simulation';
import {buildValueSeries} from './valueSeries';

export const MAX_TITLE_LENGTH = 60;
const STALE_AGE_MS = 60 * 60_000;
const SPARKLINE_POINT_COUNT = 40;
const SPARKLINE_SIGNIFICANT_DIGITS = 5;

/** What a list row needs in order to appear without prices. */
export interface Valuation {
  lastValue: number;
  lastInvested: number;
  lastCloseDate: CalendarDate;
  /** When fresh prices last confirmed `lastValue`. */
  lastValuedAt: string;
  sparkline: number[];
}

export interface Scenario extends ScenarioInput, Valuation {
  id: string;
  title: string;
  /** The index in `assets` of the asset that the values describe: a comparison's leader when saved. */
  valuedAssetIndex: number;
  savedValue: number;
  savedInvested: number;
  createdAt: string;
}

interface ScenarioDraft {
  title: string;
  input: ScenarioInput;
  leader: Holding;
  /** When the prices behind `leader` were last known to be fresh. */
  valuedAt: string;
}

function buildSparkline(simulation: Simulation): number[] {
  const {values} = buildValueSeries(simulation);
  const length = Math.min(values.length, SPARKLINE_POINT_COUNT);
  const step = (values.length - 1) / Math.max(length - 1, 1);
  return Array.from({length}, (_, index) =>
    Number(
      values[Math.round(index * step)].toPrecision(
        SPARKLINE_SIGNIFICANT_DIGITS,
      ),
    ),
  );
}

function buildValuation(
  simulation: Simulation,
  lastValuedAt: string,
): Valuation {
  return {
    lastValue: simulation.currentValue,
    lastInvested: simulation.invested,
    lastCloseDate: simulation.valuationDate,
    lastValuedAt,
    sparkline: buildSparkline(simulation),
  };
}

export function createScenario(
  {title, input, leader, valuedAt}: ScenarioDraft,
  id: string,
  now: Date,
): Scenario {
  return {
    ...input,
    ...buildValuation(leader.simulation, valuedAt),
    id,
    title: title.slice(0, MAX_TITLE_LENGTH),
    valuedAssetIndex: input.assets.findIndex(
      ({symbol}) => symbol === leader.asset.symbol,
    ),
    savedValue: leader.simulation.currentValue,
    savedInvested: leader.simulation.invested,
    createdAt: now.toISOString(),
  };
}

export function getScenarioInput({
  kind,
  assets,
  startDate,
  endDate,
  frequency,
  amount,
}: Scenario): ScenarioInput {
  return {kind, assets, startDate, endDate, frequency, amount};
}

export function getValuedAsset({assets, valuedAssetIndex}: Scenario): Asset {
  return assets[valuedAssetIndex];
}

export function isScenarioStale({lastValuedAt}: Scenario, now: Date): boolean {
  // A negative age means that the device's clock was set back.
  const ageMs = now.getTime() - Date.parse(lastValuedAt);
  return ageMs >= STALE_AGE_MS || ageMs < 0;
}

interface RevaluationOptions {
  /** The history of the scenario's valued asset. */
  history: PriceHistory;
  /** `null` for cached prices, which leave `lastValuedAt` as it is. */
  valuedAt: string | null;
  today: CalendarDate;
}

/** `null` when `history` cannot value the scenario, or is cached and older than its last valuation. */
export function revalueScenario(
  scenario: Scenario,
  {history, valuedAt, today}: RevaluationOptions,
): Valuation | null {
  if (valuedAt === null && getLastDate(history) < scenario.lastCloseDate) {
    return null;
  }
  const input = {...scenario, assets: [getValuedAsset(scenario)]};
  const result = calculateScenario(input, [history], today);
  return result.status === 'ready'
    ? buildValuation(
        result.holdings[0].simulation,
        valuedAt ?? scenario.lastValuedAt,
      )
    : null;
}
