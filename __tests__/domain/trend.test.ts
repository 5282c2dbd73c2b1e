import {getTrend} from '@domain/trend';

test.each([
  [0.005, 'gain'],
  [0.004, 'flat'],
  [-0.001, 'flat'],
  [-0.005, 'loss'],
])('a change of %d USD has the trend %s', (changeUsd, expected) => {
  expect(getTrend(changeUsd)).toBe(expected);
});
