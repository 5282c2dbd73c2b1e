import {descending} from 'd3-array';
import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand';
import {
  readScenarios,
  removeScenario,
  writeScenario,
} from '@db/queries/scenarioQueries';
import {FREE_SCENARIO_LIMIT} from '@domain/entitlement';
import type {Scenario, Valuation} from '@domain/scenario';
import {getInputKey} from '@domain/scenarioInput';
import type {KeyValueStore} from '@interfaces/services';
import {ignoreError} from '@utils/ignoreError';

type AddOutcome = 'added' | 'duplicate' | 'limitReached';

/** Add, rename and delete reject, and change nothing, when storage fails. */
export interface ScenarioState {
  /** Newest first. */
  scenarios: Scenario[];
  unreadableCount: number;
  addScenario(
    scenario: Scenario,
    options: {isLimited: boolean},
  ): Promise<AddOutcome>;
  renameScenario(id: string, title: string): Promise<void>;
  deleteScenario(id: string): Promise<void>;
  /** Keyed by scenario id. Ignores the ids of deleted scenarios. */
  applyValuations(valuations: Map<string, Valuation>): Promise<void>;
}

function sortNewestFirst(scenarios: Scenario[]): Scenario[] {
  return scenarios.sort((left, right) =>
    descending(left.createdAt, right.createdAt),
  );
}

export async function loadScenarioStore(
  userStore: KeyValueStore,
): Promise<StoreApi<ScenarioState>> {
  // Each change reads the list only after the previous change is stored.
  const runExclusively = pLimit(1);
  const stored = await readScenarios(userStore);

  return createStore<ScenarioState>((set, get) => ({
    scenarios: sortNewestFirst(stored.scenarios),
    unreadableCount: stored.unreadableCount,

    addScenario: (scenario, {isLimited}) =>
      runExclusively(async (): Promise<AddOutcome> => {
        const {scenarios} = get();
        if (scenarios.map(getInputKey).includes(getInputKey(scenario))) {
          return 'duplicate';
        }
        if (isLimited && scenarios.length >= FREE_SCENARIO_LIMIT) {
          return 'limitReached';
        }
        await writeScenario(userStore, scenario);
        set({scenarios: sortNewestFirst([scenario, ...scenarios])});
        return 'added';
      }),

    renameScenario: (id, title) =>
      runExclusively(async () => {
        const {scenarios} = get();
        const original = scenarios.find(scenario => scenario.id === id);
        if (original) {
          const renamed = {...original, title};
          await writeScenario(userStore, renamed);
          set({
            scenarios: scenarios.map(scenario =>
              scenario === original ? renamed : scenario,
            ),
          });
        }
      }),

    deleteScenario: id =>
      runExclusively(async () => {
        await removeScenario(userStore, id);
        set({
          scenarios: get().scenarios.filter(scenario => scenario.id !== id),
        });
      }),

    applyValuations: valuations =>
      runExclusively(async () => {
        const scenarios = get().scenarios.map(scenario =>
          valuations.has(scenario.id)
            ? {...scenario, ...valuations.get(scenario.id)}
            : scenario,
        );
        set({scenarios});
        // A valuation that is not stored is calculated again after the next launch.
        await Promise.all(
          scenarios
            .filter(({id}) => valuations.has(id))
            .map(scenario =>
              writeScenario(userStore, scenario).catch(ignoreError),
            ),
        );
      }),
  }));
}
