import {calculateMaxDrawdown} from '@domain/maxDrawdown';
import {assertProperty, historyArbitrary} from '../support/domainArbitraries';
import {buildHistory, simulateSchedule} from '../support/domainBuilders';

test('is the largest relative fall, with its peak and trough dates', () => {
  const history = buildHistory({
    '2020-01-06': 10,
    '2020-01-07': 20,
    '2020-01-08': 5,
    '2020-01-09': 100,
    '2020-01-10': 50,
  });

  expect(calculateMaxDrawdown(simulateSchedule(history))).toEqual({
    changePct: -75,
    peakDate: '2020-01-07',
    troughDate: '2020-01-08',
  });
});

test('ignores a peak before the first purchase', () => {
  const history = buildHistory({
    '2020-01-06': 100,
    '2020-01-07': 20,
    '2020-01-08': 10,
  });
  const simulation = simulateSchedule(history, {startDate: '2020-01-07'});

  expect(calculateMaxDrawdown(simulation).changePct).toBe(-50);
});

test('is null when the close never fell', () => {
  const history = buildHistory({
    '2020-01-06': 10,
    '2020-01-07': 10,
    '2020-01-08': 11,
  });

  expect(calculateMaxDrawdown(simulateSchedule(history))).toBeNull();
});

test('equals the minimum over every pair of closes', () => {
  assertProperty(historyArbitrary, history => {
    const {closes} = history;
    const changePcts = closes.flatMap((close, index) =>
      closes.slice(index).map(laterClose => (laterClose / close - 1) * 100),
    );

    expect(
      calculateMaxDrawdown(simulateSchedule(history))?.changePct ?? 0,
    ).toBe(Math.min(...changePcts));
  });
});
