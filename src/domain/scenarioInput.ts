import type {Asset} from './asset';
import type {Schedule} from './schedule';

export const SCENARIO_KINDS = ['lump', 'dca', 'compare'] as const;
export type ScenarioKind = (typeof SCENARIO_KINDS)[number];

export const MIN_COMPARE_ASSETS = 2;
export const MAX_COMPARE_ASSETS = 5;

/** The inputs of a calculation. Only `dca` has a frequency, and only `compare` has several assets. */
export interface ScenarioInput extends Schedule {
  kind: ScenarioKind;
  assets: Asset[];
  /** USD for each purchase of each asset. */
  amount: number;
}

/** Equal for inputs that differ at most in the order of `assets`. */
export function getInputKey({
  kind,
  assets,
  startDate,
  endDate,
  frequency,
  amount,
}: ScenarioInput): string {
  const symbols = assets.map(asset => asset.symbol).sort();
  return [kind, symbols, startDate, endDate, frequency, amount].join('|');
}
