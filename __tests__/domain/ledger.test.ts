import {buildLedger, buildLedgerCsv} from '@domain/ledger';
import {
  assertProperty,
  frequencyArbitrary,
  historyArbitrary,
} from '../support/domainArbitraries';
import {buildHistory, simulateSchedule} from '../support/domainBuilders';

const history = buildHistory(
  {'2020-01-13': 10, '2020-01-21': 20},
  {'2020-01-21': 0.07},
);
const ledger = buildLedger(simulateSchedule(history, {frequency: 'weekly'}));

test('on one date, the dividend precedes the purchase and the valuation', () => {
  expect(
    ledger.filter(row => row.date === '2020-01-21').map(row => row.type),
  ).toEqual(['dividend', 'purchase', 'valuation']);
});

test('only a rolled purchase has its scheduled date', () => {
  expect(ledger.filter(row => row.movedFromDate)).toMatchObject([
    {date: '2020-01-21', movedFromDate: '2020-01-20'},
  ]);
});

test('the CSV has a header and numbers without binary rounding error', () => {
  expect(buildLedgerCsv(ledger).split('\r\n')).toEqual([
    'date,type,price,units,amount',
    '2020-01-13,purchase,10,100,1000',
    '2020-01-21,dividend,0.07,100,7',
    '2020-01-21,purchase,20,50,1000',
    '2020-01-21,valuation,20,150,3000',
  ]);
});

test('the CSV escapes text that a spreadsheet would evaluate', () => {
  expect(buildLedgerCsv([{...ledger[0], date: '=1+1'}])).toContain(
    `"'=1+1",purchase`,
  );
});

test('price times units is the amount in every row', () => {
  assertProperty(
    historyArbitrary,
    frequencyArbitrary,
    (generatedHistory, frequency) => {
      const rows = buildLedger(simulateSchedule(generatedHistory, {frequency}));

      const relativeErrors = rows.map(({price, units, amount}) =>
        Math.abs((price * units) / amount - 1),
      );

      expect(Math.max(...relativeErrors)).toBeLessThan(1e-12);
    },
  );
});
