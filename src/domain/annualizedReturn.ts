import {countDaysBetween} from './calendarDate';
import type {Simulation} from './simulation';

const DAYS_PER_YEAR = 365;
const MAX_ITERATIONS = 100;
const TOLERANCE = 1e-10;

export function isHeldForOneYear({
  purchases,
  valuationDate,
}: Simulation): boolean {
  return countDaysBetween(purchases[0].date, valuationDate) >= DAYS_PER_YEAR;
}

/**
 * The XIRR of the purchases and the current value, in percent, without dividends.
 * `null` when no time has passed.
 *
 * Newton's method runs on log(future value) as a function of log(1 + rate). That function
 * is increasing and convex, so it converges from any start, near a total loss too.
 */
export function calculateAnnualizedReturn({
  purchases,
  valuationDate,
  amountPerPurchase,
  currentValue,
}: Simulation): number | null {
  const yearsHeld = purchases.map(
    ({date}) => countDaysBetween(date, valuationDate) / DAYS_PER_YEAR,
  );
  if (yearsHeld[0] === 0) {
    return null;
  }
  let logGrowth = 0;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    let futureValue = 0;
    let derivative = 0;
    for (const years of yearsHeld) {
      const purchaseValue = amountPerPurchase * Math.exp(logGrowth * years);
      futureValue += purchaseValue;
      derivative += purchaseValue * years;
    }
    const step =
      (Math.log(futureValue / currentValue) * futureValue) / derivative;
    logGrowth -= step;
    if (Math.abs(step) < TOLERANCE) {
      break;
    }
  }
  return Math.expm1(logGrowth) * 100;
}
