import {sum} from 'd3-array';
import fc from 'fast-check';
import {
  calculateAnnualizedReturn,
  isHeldForOneYear,
} from '@domain/annualizedReturn';
import {countDaysBetween} from '@domain/calendarDate';
import {simulatePurchases} from '@domain/simulation';
import {
  assertProperty,
  frequencyArbitrary,
  historyArbitrary,
} from '../support/domainArbitraries';
import {buildHistory, simulateSchedule} from '../support/domainBuilders';

test.each([
  [121, 10],
  [100, 0],
  [25, -50],
  [0.000001, -99.99],
  [100_000_000, 99_900],
])(
  'a close from 100 to %d in two years is %d percent a year',
  (close, expected) => {
    const history = buildHistory({'2021-01-01': 100, '2023-01-01': close});

    expect(calculateAnnualizedReturn(simulateSchedule(history))).toBeCloseTo(
      expected,
      6,
    );
  },
);

test('two yearly purchases of $100 that are worth $11 lose 90% a year', () => {
  const history = buildHistory({
    '2021-01-01': 100,
    '2022-01-01': 10,
    '2023-01-01': 1,
  });
  const simulation = simulatePurchases(
    history,
    ['2021-01-01', '2022-01-01'],
    100,
  );

  expect(calculateAnnualizedReturn(simulation)).toBeCloseTo(-90, 6);
});

test('a purchase on the valuation date has no annualized return', () => {
  const simulation = simulateSchedule(buildHistory({'2021-01-01': 100}));

  expect(calculateAnnualizedReturn(simulation)).toBeNull();
});

test.each([
  ['2021-12-31', false],
  ['2022-01-01', true],
])(
  'a holding from 2021-01-01 to %s is held for one year: %s',
  (date, expected) => {
    const history = buildHistory({'2021-01-01': 1, [date]: 1});

    expect(isHeldForOneYear(simulateSchedule(history))).toBe(expected);
  },
);

function compoundPurchases(
  {purchases, valuationDate, amountPerPurchase},
  growth,
) {
  return sum(
    purchases,
    ({date}) =>
      amountPerPurchase *
      Math.max(growth, 0) ** (countDaysBetween(date, valuationDate) / 365),
  );
}

test('compounding just below and just above the rate brackets the current value', () => {
  assertProperty(historyArbitrary, frequencyArbitrary, (history, frequency) => {
    const simulation = simulateSchedule(history, {frequency});
    fc.pre(isHeldForOneYear(simulation));

    const growth = 1 + calculateAnnualizedReturn(simulation) / 100;

    const tolerance = 1e-6 * Math.max(growth, 1);
    expect(compoundPurchases(simulation, growth - tolerance)).toBeLessThan(
      simulation.currentValue,
    );
    expect(compoundPurchases(simulation, growth + tolerance)).toBeGreaterThan(
      simulation.currentValue,
    );
  });
});
