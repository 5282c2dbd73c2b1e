import {group} from 'd3-array';
import pLimit from 'p-limit';
import type {Runtime} from '@context/runtime';
import {
  getValuedAsset,
  revalueScenario,
  type Scenario,
  type Valuation,
} from '@domain/scenario';
import {getPriceQuery} from '../queries/priceQuery';

const MAX_CONCURRENT_REQUESTS = 4;
/** The number of scenarios valued between two turns of the event loop. */
const VALUATIONS_PER_TASK = 10;

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** `scenarios` share one valued asset. Returns the ids of those without a fresh value. */
async function refreshGroup(
  runtime: Runtime,
  scenarios: Scenario[],
): Promise<string[]> {
  const query = getPriceQuery(runtime, getValuedAsset(scenarios[0]));
  const prices = await runtime.queryClient
    .fetchQuery({...query, staleTime: 0})
    .catch(() => null);
  const ids = scenarios.map(scenario => scenario.id);
  if (!prices) {
    return ids;
  }
  const {history, isFresh, fetchedAt} = prices;
  const {today} = runtime.deviceStore.getState();
  const valuations = new Map<string, Valuation>();
  for (const [index, scenario] of scenarios.entries()) {
    if (index % VALUATIONS_PER_TASK === 0) {
      await yieldToEventLoop();
    }
    const valuation = revalueScenario(scenario, {
      history,
      valuedAt: isFresh ? fetchedAt : null,
      today,
    });
    if (valuation) {
      valuations.set(scenario.id, valuation);
    }
  }
  await runtime.scenarioStore.getState().applyValuations(valuations);
  return ids.filter(id => !isFresh || !valuations.has(id));
}

/** Makes one request for each distinct symbol. Returns the ids of the scenarios without a fresh value. */
export async function refreshScenarios(
  runtime: Runtime,
  scenarios: Scenario[],
): Promise<string[]> {
  const groups = group(scenarios, scenario => getValuedAsset(scenario).symbol);
  const failedIds = await pLimit(MAX_CONCURRENT_REQUESTS).map(
    [...groups.values()],
    members => refreshGroup(runtime, members),
  );
  return failedIds.flat();
}
