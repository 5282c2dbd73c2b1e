import fc from 'fast-check';
import {calculateScenario} from '@domain/scenarioResult';
import {
  assertProperty,
  createHistoryArbitrary,
  dateArbitrary,
} from '../support/domainArbitraries';
import {
  buildAsset,
  buildHistory,
  buildInput,
  TODAY,
} from '../support/domainBuilders';

const comparison = buildInput({
  kind: 'compare',
  assets: [buildAsset('KO'), buildAsset('NVDA')],
});

test('a comparison is ranked by current value, without dividends', () => {
  const histories = [
    buildHistory({'2020-01-02': 10, '2021-01-04': 11}, {'2021-01-04': 5}),
    buildHistory({'2020-01-02': 10, '2021-01-04': 12}),
  ];

  expect(
    calculateScenario(comparison, histories, TODAY).holdings,
  ).toMatchObject([
    {asset: {symbol: 'NVDA'}, simulation: {currentValue: 1200}},
    {asset: {symbol: 'KO'}, simulation: {currentValue: 1100}},
  ]);
});

test('one asset without prices at the start blocks the ranking', () => {
  const histories = [
    buildHistory({'2020-01-02': 10, '2021-01-04': 11}),
    buildHistory({'2020-06-01': 10, '2021-01-04': 12}),
  ];

  expect(calculateScenario(comparison, histories, TODAY)).toMatchObject({
    status: 'invalid',
    dateError: {asset: {symbol: 'NVDA'}},
  });
});

test('a suggested start date always gives a result', () => {
  const historyArbitrary = createHistoryArbitrary(fc.constant('2000-01-01'));

  assertProperty(
    fc.tuple(historyArbitrary, historyArbitrary),
    dateArbitrary,
    (histories, startDate) => {
      const {dateError} = calculateScenario(
        {...comparison, startDate},
        histories,
        TODAY,
      );
      fc.pre(dateError?.suggestedDate !== undefined);
      const input = {...comparison, startDate: dateError.suggestedDate};

      expect(calculateScenario(input, histories, TODAY).status).toBe('ready');
    },
  );
});
