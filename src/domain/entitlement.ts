import type {ScenarioInput} from './scenarioInput';

export const FREE_SCENARIO_LIMIT = 10;
export const FREE_COMPARE_ASSET_LIMIT = 2;

export interface Entitlement {
  isPro: boolean;
  transactionId: string | null;
  /** The time of the store's last definite answer. */
  verifiedAt: string | null;
}

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  transactionId: null,
  verifiedAt: null,
};

export function isProRequired({kind, assets}: ScenarioInput): boolean {
  return kind === 'dca' || assets.length > FREE_COMPARE_ASSET_LIMIT;
}
