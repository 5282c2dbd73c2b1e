import fc from 'fast-check';
import {buildChartSeries, buildValueSeries} from '@domain/valueSeries';
import {
  assertProperty,
  createHistoryArbitrary,
  frequencyArbitrary,
  historyArbitrary,
} from '../support/domainArbitraries';
import {buildHistory, simulateSchedule} from '../support/domainBuilders';

test('the series starts on the purchase date, at the amount', () => {
  const history = buildHistory({
    '2020-01-02': 5,
    '2020-01-03': 20,
    '2020-01-06': 18,
  });

  const {dates, values} = buildValueSeries(
    simulateSchedule(history, {startDate: '2020-01-03'}),
  );

  expect(dates).toEqual(['2020-01-03', '2020-01-06']);
  expect([...values]).toEqual([1000, 900]);
});

test('each DCA purchase raises the value and the invested total from its date', () => {
  const history = buildHistory({
    '2020-01-06': 10,
    '2020-01-07': 20,
    '2020-01-13': 20,
    '2020-01-14': 10,
  });

  const {values, invested} = buildValueSeries(
    simulateSchedule(history, {frequency: 'weekly'}),
  );

  expect([...values]).toEqual([1000, 2000, 3000, 1500]);
  expect([...invested]).toEqual([1000, 1000, 2000, 2000]);
});

test('the last point equals the headline figures', () => {
  assertProperty(historyArbitrary, frequencyArbitrary, (history, frequency) => {
    const simulation = simulateSchedule(history, {frequency});

    const {values, invested} = buildValueSeries(simulation);

    expect(values.at(-1)).toBe(simulation.currentValue);
    expect(invested.at(-1)).toBe(simulation.invested);
  });
});

describe('alignment', () => {
  const dailyCloses = {
    '2020-01-03': 1,
    '2020-01-04': 1,
    '2020-01-05': 1,
    '2020-01-06': 1,
  };

  test.each([
    [
      'carries a close over a weekend',
      {'2020-01-03': 10, '2020-01-06': 20},
      [1000, 1000, 1000, 2000],
    ],
    [
      'holds the amount until the purchase',
      {'2020-01-05': 10, '2020-01-06': 5},
      [1000, 1000, 1000, 500],
    ],
    [
      'carries the last close past a delisting',
      {'2020-01-03': 10, '2020-01-04': 20},
      [1000, 2000, 2000, 2000],
    ],
  ])('%s', (_description, closes, expected) => {
    const {valueColumns} = buildChartSeries([
      simulateSchedule(buildHistory(closes)),
      simulateSchedule(buildHistory(dailyCloses)),
    ]);

    expect([...valueColumns[0]]).toEqual(expected);
  });

  test('the date axis is the sorted union of the trading days', () => {
    const historiesArbitrary = fc.array(
      createHistoryArbitrary(fc.constant('2020-01-01')),
      {minLength: 1, maxLength: 5},
    );

    assertProperty(historiesArbitrary, histories => {
      const {dates} = buildChartSeries(
        histories.map(history => simulateSchedule(history)),
      );

      expect(dates).toEqual(
        [...new Set(histories.flatMap(history => history.dates))].sort(),
      );
    });
  });
});
