import {range} from 'd3-array';
import {loadScenarioStore} from '@context/stores/scenarioStore';
import {createMemoryStore} from '../../../dev/fakes/memoryStore';
import {buildScenario} from '../../support/domainBuilders';

const FREE_TIER = {isLimited: true};
const PRO_TIER = {isLimited: false};
const VALUATIONS = new Map([['1', {lastValue: 1600}]]);

let userStore;
let store;
let actions;

/** Scenarios of different numbers have different inputs. */
function buildNumberedScenario(number, overrides = {}) {
  return buildScenario({id: String(number), amount: number, ...overrides});
}

function addScenarios(scenarioCount) {
  return Promise.all(
    range(1, scenarioCount + 1).map(number =>
      actions.addScenario(buildNumberedScenario(number), PRO_TIER),
    ),
  );
}

async function reloadState() {
  return (await loadScenarioStore(userStore)).getState();
}

beforeEach(async () => {
  userStore = createMemoryStore();
  store = await loadScenarioStore(userStore);
  actions = store.getState();
});

describe('saving', () => {
  test('a scenario is unchanged after a restart', async () => {
    await actions.addScenario(buildScenario(), FREE_TIER);

    expect((await reloadState()).scenarios).toEqual([buildScenario()]);
  });

  test('scenarios are listed newest first', async () => {
    for (const day of [2, 3, 1]) {
      const createdAt = `2027-01-0${day}T10:00:00.000Z`;
      await actions.addScenario(
        buildNumberedScenario(day, {createdAt}),
        FREE_TIER,
      );
    }

    const expected = [{id: '3'}, {id: '2'}, {id: '1'}];
    expect(store.getState().scenarios).toMatchObject(expected);
    expect((await reloadState()).scenarios).toMatchObject(expected);
  });

  test('two concurrent saves of the same inputs store one scenario', async () => {
    const outcomes = await Promise.all(
      ['1', '2'].map(id => actions.addScenario(buildScenario({id}), FREE_TIER)),
    );

    expect(outcomes).toEqual(['added', 'duplicate']);
    expect([...userStore.entries.keys()]).toEqual(['scenario:1']);
  });

  test('two concurrent saves at 9 scenarios do not exceed the free limit', async () => {
    await addScenarios(9);

    const outcomes = await Promise.all(
      [10, 11].map(number =>
        actions.addScenario(buildNumberedScenario(number), FREE_TIER),
      ),
    );

    expect(outcomes).toEqual(['added', 'limitReached']);
    expect(userStore.entries.size).toBe(10);
  });

  test('a duplicate at the free limit is reported as a duplicate', async () => {
    await addScenarios(10);

    expect(await actions.addScenario(buildNumberedScenario(1), FREE_TIER)).toBe(
      'duplicate',
    );
  });

  test('Pro has no limit', async () => {
    await addScenarios(10);

    expect(await actions.addScenario(buildNumberedScenario(11), PRO_TIER)).toBe(
      'added',
    );
  });
});

describe('valuations', () => {
  beforeEach(() => addScenarios(1));

  test('change lastValue and keep savedValue', async () => {
    await actions.applyValuations(VALUATIONS);

    expect((await reloadState()).scenarios).toMatchObject([
      {lastValue: 1600, savedValue: 1500},
    ]);
  });

  test('do not undo a concurrent rename', async () => {
    await Promise.all([
      actions.renameScenario('1', 'Renamed'),
      actions.applyValuations(VALUATIONS),
    ]);

    expect((await reloadState()).scenarios).toMatchObject([
      {title: 'Renamed', lastValue: 1600},
    ]);
  });

  test('do not undo a concurrent delete', async () => {
    await Promise.all([
      actions.deleteScenario('1'),
      actions.applyValuations(VALUATIONS),
    ]);

    expect((await reloadState()).scenarios).toEqual([]);
  });

  test('are not undone by a concurrent save', async () => {
    await Promise.all([
      actions.addScenario(buildNumberedScenario(2), FREE_TIER),
      actions.applyValuations(VALUATIONS),
    ]);

    expect(store.getState().scenarios).toMatchObject([
      {id: '2'},
      {id: '1', lastValue: 1600},
    ]);
  });
});

describe('when storage rejects writes', () => {
  beforeEach(async () => {
    await addScenarios(1);
    userStore.setFailures({writes: true});
  });

  test.each([
    ['save', () => actions.addScenario(buildNumberedScenario(2), FREE_TIER)],
    ['rename', () => actions.renameScenario('1', 'Renamed')],
    ['delete', () => actions.deleteScenario('1')],
  ])('a %s rejects and changes nothing', async (_name, runAction) => {
    await expect(runAction()).rejects.toThrow('reject writes');

    expect(store.getState().scenarios).toEqual([buildNumberedScenario(1)]);
  });

  test('a valuation still applies in memory', async () => {
    await actions.applyValuations(VALUATIONS);

    expect(store.getState().scenarios[0].lastValue).toBe(1600);
  });
});

describe.each([
  ['is truncated', '{"version":1,"data":{"id":"9"'],
  [
    'has a newer version',
    JSON.stringify({version: 2, data: buildNumberedScenario(9)}),
  ],
  [
    'has no valued asset',
    JSON.stringify({version: 1, data: buildNumberedScenario(9, {assets: []})}),
  ],
])('a record that %s', (_description, text) => {
  beforeEach(async () => {
    await addScenarios(1);
    userStore.entries.set('scenario:9', text);
  });

  test('is counted as unreadable beside the readable ones', async () => {
    expect(await reloadState()).toMatchObject({
      scenarios: [{id: '1'}],
      unreadableCount: 1,
    });
  });

  test('is kept through later changes', async () => {
    const {addScenario, deleteScenario} = await reloadState();

    await addScenario(buildNumberedScenario(2), FREE_TIER);
    await deleteScenario('1');

    expect(userStore.entries.get('scenario:9')).toBe(text);
  });
});
