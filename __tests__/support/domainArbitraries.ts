import fc from 'fast-check';
import {addDays} from '../../dev/fixtures/isoDates';

export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), {seed: 1, numRuns: 100});
}

/** From 1980 to 2020. */
export const dateArbitrary = fc
  .nat(14_900)
  .map(dayCount => addDays('1980-01-01', dayCount));

/** Whole cents from $1 to $10,000,000. */
export const amountArbitrary = fc
  .integer({min: 100, max: 1_000_000_000})
  .map(cents => cents / 100);

export const frequencyArbitrary = fc.constantFrom(
  'weekly',
  'biweekly',
  'monthly',
);

const rowArbitrary = fc.record({
  dayGap: fc.integer({min: 1, max: 20}),
  close: fc.integer({min: 1, max: 1e9}).map(micros => micros / 1e6),
  hasDividend: fc.boolean(),
});

export function createHistoryArbitrary(originArbitrary = dateArbitrary) {
  const rowsArbitrary = fc.array(rowArbitrary, {
    minLength: 2,
    maxLength: 60,
    size: 'max',
  });
  return fc.tuple(originArbitrary, rowsArbitrary).map(([originDate, rows]) => {
    const history = {dates: [], closes: [], dividends: []};
    for (const {dayGap, close, hasDividend} of rows) {
      const date = addDays(history.dates.at(-1) ?? originDate, dayGap);
      history.dates.push(date);
      history.closes.push(close);
      if (hasDividend) {
        history.dividends.push({exDate: date, amountPerShare: close / 100});
      }
    }
    return history;
  });
}

export const historyArbitrary = createHistoryArbitrary();
