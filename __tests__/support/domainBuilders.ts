import {createScenario} from '@domain/scenario';
import {calculateScenario} from '@domain/scenarioResult';
import {listScheduledDates} from '@domain/schedule';
import {simulatePurchases} from '@domain/simulation';

export const TODAY = '2027-01-08';
export const NOW = '2027-01-08T10:00:00.000Z';

export function buildAsset(symbol = 'AAPL', overrides = {}) {
  return {
    symbol,
    name: symbol,
    shortName: symbol,
    type: symbol.endsWith('-USD') ? 'crypto' : 'stock',
    providerId: symbol,
    currency: 'USD',
    earliestDate: '1980-12-12',
    ...overrides,
  };
}

export function buildHistory(closesByDate, dividendsByExDate = {}) {
  return {
    dates: Object.keys(closesByDate),
    closes: Object.values(closesByDate),
    dividends: Object.entries(dividendsByExDate).map(
      ([exDate, amountPerShare]) => ({exDate, amountPerShare}),
    ),
  };
}

/** A lump sum of $1,000 in AAPL on 2020-01-02. */
export function buildInput(overrides = {}) {
  return {
    kind: 'lump',
    assets: [buildAsset()],
    startDate: '2020-01-02',
    endDate: null,
    frequency: null,
    amount: 1000,
    ...overrides,
  };
}

/** By default, one purchase of $1,000 on the first date of `history`. */
export function simulateSchedule(history, overrides = {}) {
  const input = buildInput({startDate: history.dates[0], ...overrides});
  const scheduledDates = listScheduledDates(input, TODAY);
  return simulatePurchases(history, scheduledDates, input.amount);
}

/** The default input, bought at 100 and saved at `NOW` with a value of $1,500. */
export function buildScenario(overrides = {}) {
  const input = buildInput();
  const history = buildHistory({'2020-01-02': 100, '2027-01-06': 150});
  const [leader] = calculateScenario(input, [history], TODAY).holdings;
  const draft = {title: 'Apple since 2020', input, leader, valuedAt: NOW};
  return {...createScenario(draft, 'scenario-1', new Date(NOW)), ...overrides};
}
