import {range} from 'd3-array';
import {addDays} from '@domain/calendarDate';
import {
  createScenario,
  getScenarioInput,
  getValuedAsset,
  isScenarioStale,
  revalueScenario,
} from '@domain/scenario';
import {getInputKey} from '@domain/scenarioInput';
import {
  buildAsset,
  buildHistory,
  buildInput,
  buildScenario,
  NOW,
  simulateSchedule,
  TODAY,
} from '../support/domainBuilders';

const assets = [buildAsset('KO'), buildAsset('AAPL')];

describe('creation', () => {
  function createScenarioFromDraft({
    title = 'Title',
    input = buildInput(),
    closes = {'2020-01-02': 100, '2027-01-06': 150},
  }) {
    const leader = {
      asset: buildAsset('AAPL'),
      simulation: simulateSchedule(buildHistory(closes)),
    };
    return createScenario(
      {title, input, leader, valuedAt: NOW},
      'id',
      new Date(NOW),
    );
  }

  test('the saved value and the last value start equal', () => {
    expect(createScenarioFromDraft({})).toMatchObject({
      savedValue: 1500,
      lastValue: 1500,
    });
  });

  test('the input is kept unchanged', () => {
    const input = buildInput({startDate: '2021-03-01'});

    expect(getScenarioInput(createScenarioFromDraft({input}))).toEqual(input);
  });

  test('a comparison tracks the asset that ranked first', () => {
    const input = buildInput({kind: 'compare', assets});

    expect(getValuedAsset(createScenarioFromDraft({input})).symbol).toBe(
      'AAPL',
    );
  });

  test('the title is truncated to 60 characters', () => {
    expect(createScenarioFromDraft({title: 'x'.repeat(61)}).title).toHaveLength(
      60,
    );
  });

  test('the sparkline has 40 evenly spaced values, from the first to the last', () => {
    const closes = Object.fromEntries(
      range(79).map(index => [addDays('2020-01-02', index), 1000 + index]),
    );

    expect(createScenarioFromDraft({closes}).sparkline).toEqual(
      range(1000, 1080, 2),
    );
  });
});

test.each([
  ['2027-01-08T10:59:59Z', false],
  ['2027-01-08T11:00:00Z', true],
  ['2027-01-08T09:59:00Z', true],
])('at %s, a valuation from 10:00 is stale: %s', (now, expected) => {
  const scenario = buildScenario({lastValuedAt: '2027-01-08T10:00:00Z'});

  expect(isScenarioStale(scenario, new Date(now))).toBe(expected);
});

describe('revaluation', () => {
  const REVALUED_AT = '2027-01-08T12:00:00.000Z';
  const closes = {'2020-01-02': 100, '2027-01-07': 160};

  function revalueWithCloses(
    closesByDate,
    valuedAt,
    scenario = buildScenario(),
  ) {
    return revalueScenario(scenario, {
      history: buildHistory(closesByDate),
      valuedAt,
      today: TODAY,
    });
  }

  test('fresh prices update the value and lastValuedAt', () => {
    expect(revalueWithCloses(closes, REVALUED_AT)).toEqual({
      lastValue: 1600,
      lastInvested: 1000,
      lastCloseDate: '2027-01-07',
      lastValuedAt: REVALUED_AT,
      sparkline: [1000, 1600],
    });
  });

  test('a close of 100 restated as 50 after a split, with a latest close of 55, gives $1,100', () => {
    expect(
      revalueWithCloses({'2020-01-02': 50, '2027-01-07': 55}, REVALUED_AT)
        .lastValue,
    ).toBe(1100);
  });

  test('cached prices do not advance lastValuedAt', () => {
    expect(revalueWithCloses(closes, null)).toMatchObject({
      lastValue: 1600,
      lastValuedAt: NOW,
    });
  });

  test('cached prices older than the last valuation are ignored', () => {
    expect(
      revalueWithCloses({'2020-01-02': 100, '2026-12-01': 90}, null),
    ).toBeNull();
  });

  test('a history that lacks the start date gives no valuation', () => {
    expect(revalueWithCloses({'2027-01-07': 160}, REVALUED_AT)).toBeNull();
  });

  test('an open-ended DCA includes the purchases since it was saved', () => {
    const scenario = buildScenario({
      kind: 'dca',
      frequency: 'weekly',
      startDate: '2026-12-31',
    });

    expect(
      revalueWithCloses(
        {'2026-12-31': 100, '2027-01-07': 100},
        REVALUED_AT,
        scenario,
      ).lastInvested,
    ).toBe(2000);
  });

  test('a comparison needs only the history of its valued asset', () => {
    const scenario = buildScenario({
      kind: 'compare',
      assets,
      valuedAssetIndex: 1,
    });

    expect(revalueWithCloses(closes, REVALUED_AT, scenario).lastValue).toBe(
      1600,
    );
  });
});

describe('input key', () => {
  test('ignores the order of the assets', () => {
    expect(getInputKey(buildInput({assets}))).toBe(
      getInputKey(buildInput({assets: [...assets].reverse()})),
    );
  });

  test.each([
    ['kind', 'dca'],
    ['assets', assets],
    ['startDate', '2020-01-03'],
    ['endDate', '2021-01-04'],
    ['frequency', 'weekly'],
    ['amount', 1000.01],
  ])('depends on %s', (field, value) => {
    expect(getInputKey(buildInput({[field]: value}))).not.toBe(
      getInputKey(buildInput()),
    );
  });
});
