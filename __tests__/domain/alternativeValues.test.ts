import {
  calculateBenchmarkValue,
  calculateLumpSumValue,
  calculateReinvestedValue,
  calculateStartDateSensitivity,
} from '@domain/alternativeValues';
import {
  assertProperty,
  frequencyArbitrary,
  historyArbitrary,
} from '../support/domainArbitraries';
import {buildHistory, simulateSchedule} from '../support/domainBuilders';

describe('reinvested value', () => {
  const closes = {'2020-01-06': 10, '2020-01-13': 20, '2020-01-17': 40};
  const history = buildHistory(closes, {'2020-01-13': 2, '2020-01-17': 4});

  test('compounds each dividend at the close of its ex-date', () => {
    // 100 units become 110, then 121.
    expect(calculateReinvestedValue(simulateSchedule(history))).toBe(4840);
  });

  test('reinvests nothing for units bought on the ex-date', () => {
    // 100 units become 110, 160 with the second purchase, then 176.
    const simulation = simulateSchedule(history, {frequency: 'weekly'});

    expect(calculateReinvestedValue(simulation)).toBe(7040);
  });

  test('is null without dividends', () => {
    expect(
      calculateReinvestedValue(simulateSchedule(buildHistory(closes))),
    ).toBeNull();
  });
});

describe('benchmark value', () => {
  // From a Saturday to a Sunday.
  const history = buildHistory({
    '2020-01-04': 1,
    '2020-01-11': 1,
    '2020-01-18': 1,
    '2020-01-19': 1,
  });
  const closes = {
    '2020-01-03': 1,
    '2020-01-06': 100,
    '2020-01-13': 200,
    '2020-01-17': 400,
    '2020-01-21': 999,
  };

  test('repeats the purchases and uses the same valuation date', () => {
    const simulation = simulateSchedule(history, {
      frequency: 'weekly',
      endDate: '2020-01-11',
    });

    expect(calculateBenchmarkValue(simulation, buildHistory(closes))).toBe(
      6000,
    );
  });

  test('is null when the last purchase has no benchmark close by the valuation date', () => {
    const simulation = simulateSchedule(history, {frequency: 'weekly'});

    expect(
      calculateBenchmarkValue(simulation, buildHistory(closes)),
    ).toBeNull();
  });

  test.each([
    ['starts after the first purchase', {'2020-01-06': 1, '2020-01-17': 1}],
    [
      'ends over 5 days before the valuation',
      {'2020-01-03': 1, '2020-01-13': 1},
    ],
  ])(
    'is null when the benchmark history %s',
    (_description, benchmarkCloses) => {
      expect(
        calculateBenchmarkValue(
          simulateSchedule(history),
          buildHistory(benchmarkCloses),
        ),
      ).toBeNull();
    },
  );

  test('equals the current value when the benchmark is the asset', () => {
    assertProperty(
      historyArbitrary,
      frequencyArbitrary,
      (assetHistory, frequency) => {
        const simulation = simulateSchedule(assetHistory, {frequency});

        expect(calculateBenchmarkValue(simulation, assetHistory)).toBe(
          simulation.currentValue,
        );
      },
    );
  });
});

test('the lump sum value invests the DCA total on the first purchase date', () => {
  const history = buildHistory({
    '2020-01-06': 10,
    '2020-01-13': 20,
    '2020-01-20': 40,
  });
  const simulation = simulateSchedule(history, {
    frequency: 'weekly',
    amount: 100,
  });

  expect(calculateLumpSumValue(simulation)).toBe(1200);
});

describe('start date sensitivity', () => {
  test('covers six months on each side, inclusive', () => {
    const history = buildHistory({
      '2020-01-14': 1,
      '2020-01-15': 20,
      '2020-07-15': 30,
      '2021-01-15': 50,
      '2021-01-16': 100,
    });
    const simulation = simulateSchedule(history, {startDate: '2020-07-15'});

    expect(calculateStartDateSensitivity(simulation)).toEqual({
      min: 2000,
      max: 5000,
    });
  });

  test('stops at the ends of the history', () => {
    const history = buildHistory({'2020-01-06': 50, '2020-01-07': 100});

    expect(calculateStartDateSensitivity(simulateSchedule(history))).toEqual({
      min: 1000,
      max: 2000,
    });
  });

  test('is null with one close in the window', () => {
    const history = buildHistory({'2020-01-06': 50});

    expect(calculateStartDateSensitivity(simulateSchedule(history))).toBeNull();
  });
});
