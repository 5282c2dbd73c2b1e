import {sum} from 'd3-array';
import {
  amountArbitrary,
  assertProperty,
  frequencyArbitrary,
  historyArbitrary,
} from '../support/domainArbitraries';
import {buildHistory, simulateSchedule} from '../support/domainBuilders';

describe('lump sum', () => {
  test('buys at the start close and is valued at the latest close', () => {
    const history = buildHistory({'2020-01-02': 40, '2022-10-27': 50});

    expect(simulateSchedule(history)).toMatchObject({
      invested: 1000,
      units: 25,
      currentValue: 1250,
      gain: 250,
      gainPct: 25,
      dividendsCash: 0,
      valuationDate: '2022-10-27',
    });
  });

  test('a loss is a negative gain', () => {
    const history = buildHistory({'2020-01-02': 40, '2020-01-03': 10});

    expect(simulateSchedule(history)).toMatchObject({gain: -750, gainPct: -75});
  });

  test('a weekend start buys on the next trading day', () => {
    const history = buildHistory({'2020-01-03': 10, '2020-01-06': 20});

    expect(
      simulateSchedule(history, {startDate: '2020-01-04'}).purchases,
    ).toMatchObject([
      {scheduledDate: '2020-01-04', date: '2020-01-06', price: 20},
    ]);
  });

  test('a price below one cent is not rounded', () => {
    const history = buildHistory({
      '2021-06-01': 0.000008,
      '2021-06-02': 0.00001,
    });

    expect(simulateSchedule(history, {amount: 100})).toMatchObject({
      units: expect.closeTo(12_500_000),
      currentValue: expect.closeTo(125),
    });
  });

  test('a start after the last close throws', () => {
    const history = buildHistory({'2020-01-03': 10});

    expect(() => simulateSchedule(history, {startDate: '2020-01-04'})).toThrow(
      RangeError,
    );
  });
});

describe('DCA', () => {
  const history = buildHistory({
    '2020-01-31': 10,
    '2020-02-28': 99,
    '2020-03-02': 40,
    '2020-03-31': 25,
    '2020-04-15': 50,
  });
  const monthly = {frequency: 'monthly', amount: 100};

  test('a purchase that rolls past the end date counts', () => {
    expect(
      simulateSchedule(history, {...monthly, endDate: '2020-02-29'}).purchases,
    ).toMatchObject([{date: '2020-01-31'}, {date: '2020-03-02'}]);
  });

  test('the holding is valued at the latest close, not at the end date', () => {
    expect(
      simulateSchedule(history, {...monthly, endDate: '2020-03-02'}),
    ).toMatchObject({invested: 200, units: 12.5, currentValue: 625, gain: 425});
  });

  test('the average cost is the invested total over the units', () => {
    expect(
      simulateSchedule(history, {...monthly, endDate: '2020-03-02'})
        .averageCost,
    ).toBe(16);
  });

  test('purchases stop at the last close of a delisted asset', () => {
    expect(simulateSchedule(history, monthly).invested).toBe(300);
  });

  test('purchases that roll to the same trading day all count', () => {
    const haltedHistory = buildHistory({'2020-01-06': 10, '2020-01-21': 20});

    expect(
      simulateSchedule(haltedHistory, {frequency: 'weekly'}).purchases,
    ).toMatchObject([
      {date: '2020-01-06'},
      {date: '2020-01-21'},
      {date: '2020-01-21'},
    ]);
  });
});

describe('dividends', () => {
  const closes = {'2020-01-06': 50, '2020-01-13': 50, '2020-01-17': 50};

  test.each([
    ['before the purchase', '2020-01-03', 0],
    ['on the purchase date', '2020-01-06', 0],
    ['after the purchase', '2020-01-13', 10],
    ['on the latest close', '2020-01-17', 10],
    ['after the latest close', '2020-01-20', 0],
  ])('an ex-date %s (%s) pays $%d', (_description, exDate, expected) => {
    const history = buildHistory(closes, {[exDate]: 0.5});

    expect(simulateSchedule(history).dividendsCash).toBe(expected);
  });

  test('are not part of the value or the gain', () => {
    const history = buildHistory(closes, {'2020-01-13': 0.5});

    expect(simulateSchedule(history)).toMatchObject({
      currentValue: 1000,
      gain: 0,
    });
  });

  test('accrue on the units held before each ex-date', () => {
    const history = buildHistory(closes, {'2020-01-13': 1, '2020-01-17': 2});

    expect(
      simulateSchedule(history, {frequency: 'weekly'}).dividendPayments,
    ).toMatchObject([
      {units: 20, cash: 20},
      {units: 40, cash: 80},
    ]);
  });
});

describe('properties', () => {
  test('the current value is proportional to the amount', () => {
    assertProperty(
      historyArbitrary,
      frequencyArbitrary,
      amountArbitrary,
      (history, frequency, amount) => {
        const scaled = simulateSchedule(history, {frequency, amount});
        const unscaled = simulateSchedule(history, {frequency, amount: 1});

        expect(scaled.currentValue / unscaled.currentValue).toBeCloseTo(
          amount,
          5,
        );
      },
    );
  });

  test.each(['currentValue', 'dividendsCash'])(
    'the %s of DCA is the sum over its purchases as lump sums',
    field => {
      assertProperty(
        historyArbitrary,
        frequencyArbitrary,
        (history, frequency) => {
          const simulation = simulateSchedule(history, {frequency});
          const expected = sum(
            simulation.purchases,
            ({scheduledDate}) =>
              simulateSchedule(history, {startDate: scheduledDate})[field],
          );

          expect(Math.abs(simulation[field] - expected)).toBeLessThanOrEqual(
            expected * 1e-12,
          );
        },
      );
    },
  );

  test('restating a history for a split changes no money figure', () => {
    assertProperty(
      historyArbitrary,
      frequencyArbitrary,
      (history, frequency) => {
        const {currentValue, dividendsCash} = simulateSchedule(history, {
          frequency,
        });
        const restatedHistory = {
          dates: history.dates,
          closes: history.closes.map(close => close / 4),
          dividends: history.dividends.map(({exDate, amountPerShare}) => ({
            exDate,
            amountPerShare: amountPerShare / 4,
          })),
        };

        expect(simulateSchedule(restatedHistory, {frequency})).toMatchObject({
          currentValue,
          dividendsCash,
        });
      },
    );
  });

  test('each purchase is on the first trading day on or after its scheduled date', () => {
    assertProperty(
      historyArbitrary,
      frequencyArbitrary,
      (history, frequency) => {
        const {purchases} = simulateSchedule(history, {frequency});

        expect(purchases.map(({date}) => date)).toEqual(
          purchases.map(({scheduledDate}) =>
            history.dates.find(date => date >= scheduledDate),
          ),
        );
      },
    );
  });
});
