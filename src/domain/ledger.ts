import {ascending} from 'd3-array';
import Papa from 'papaparse';
import type {CalendarDate} from './calendarDate';
import type {Simulation} from './simulation';

/** In every row, `price` × `units` = `amount`. */
export interface LedgerRow {
  date: CalendarDate;
  type: 'purchase' | 'dividend' | 'valuation';
  price: number;
  units: number;
  amount: number;
  /** Set on a purchase whose scheduled date was not a trading day. */
  movedFromDate?: CalendarDate;
}

/** The order in which the rows of one date apply. */
const TYPE_ORDER = {dividend: 0, purchase: 1, valuation: 2};

/** Enough for the cents of a trillion dollars, and free of binary rounding noise. */
const CSV_SIGNIFICANT_DIGITS = 15;

/** Each dividend and purchase in date order, then the valuation. */
export function buildLedger(simulation: Simulation): LedgerRow[] {
  const dividendRows = simulation.dividendPayments.map(
    (payment): LedgerRow => ({
      date: payment.exDate,
      type: 'dividend',
      price: payment.amountPerShare,
      units: payment.units,
      amount: payment.cash,
    }),
  );
  const purchaseRows = simulation.purchases.map(
    ({date, scheduledDate, price, units}): LedgerRow => ({
      date,
      type: 'purchase',
      price,
      units,
      amount: simulation.amountPerPurchase,
      movedFromDate: scheduledDate === date ? undefined : scheduledDate,
    }),
  );
  const valuationRow: LedgerRow = {
    date: simulation.valuationDate,
    type: 'valuation',
    price: simulation.latestClose,
    units: simulation.units,
    amount: simulation.currentValue,
  };
  return [...dividendRows, ...purchaseRows, valuationRow].sort(
    (left, right) =>
      ascending(left.date, right.date) ||
      TYPE_ORDER[left.type] - TYPE_ORDER[right.type],
  );
}

export function buildLedgerCsv(rows: LedgerRow[]): string {
  const data = rows.map(({date, type, price, units, amount}) => [
    date,
    type,
    ...[price, units, amount].map(value =>
      Number(value.toPrecision(CSV_SIGNIFICANT_DIGITS)),
    ),
  ]);
  return Papa.unparse(
    {fields: ['date', 'type', 'price', 'units', 'amount'], data},
    {escapeFormulae: true},
  );
}
