import {screen} from '@testing-library/react-native';
import {launchApp} from '../support/app';
import {COMPARE_PARAMETERS, DCA_PARAMETERS, openResult} from '../support/flows';
import {pressButton, selectOption} from '../support/interactions';
import {listAlerts, listRowTexts, listTexts} from '../support/queries';

let services;

async function openDetails(parameters?) {
  await openResult(services, parameters);
  await pressButton(/How this was calculated/);
}

beforeEach(async () => {
  services = await launchApp({isPro: true});
});

test('a lump sum’s steps lead from the purchase to the total', async () => {
  const expectedRows = [
    ['Purchase date', 'Jan 2, 2015'],
    [
      'Closing price that day',
      '$20.00',
      'Adjusted for splits, to today’s shares',
    ],
    ['Shares bought', '50', '$1,000.00 ÷ $20.00'],
    ['Latest close', '$100.00', 'Jan 7, 2027'],
    ['Value', '$5,000.00', '50 × $100.00'],
    ['Dividends paid', '$25.00', '1 payment, kept as cash'],
    ['Total with dividend cash', '$5,025.00'],
  ];

  await openDetails();

  expect(expectedRows.map(([title]) => listRowTexts(title))).toEqual(
    expectedRows,
  );
});

test.each([
  ['2020-03-01', 'Moved from Mar 1, 2020, a weekend'],
  ['2024-01-01', 'Moved from Jan 1, 2024, which had no closing price'],
])('a start on %s says why the purchase moved', async (startDate, expected) => {
  await openDetails({startDate});

  expect(listRowTexts('Purchase date')).toContain(expected);
});

test('a DCA ledger lists each purchase and dividend, then the value', async () => {
  await openDetails(DCA_PARAMETERS);

  expect(
    screen.getAllByText(/^(Bought|Dividend:|Value of) /).flatMap(listTexts),
  ).toEqual([
    'Bought 2.5 shares at $40.00',
    'Bought 4 shares at $25.00 Moved from Feb 29, 2020, a weekend',
    'Bought 5 shares at $20.00',
    'Bought 2 shares at $50.00',
    'Dividend: 13.5 shares × $0.50',
    'Value of 13.5 shares at $100.00',
  ]);
});

test('the assumptions name the excluded costs', async () => {
  await openDetails();

  expect(screen.getByText(/No fees, taxes/)).toBeOnTheScreen();
});

test('the data source is named', async () => {
  await openDetails();

  expect(screen.getByText(/Tiingo/)).toBeOnTheScreen();
});

test('a comparison’s details are those of the selected asset', async () => {
  await openResult(services, COMPARE_PARAMETERS);
  await selectOption('AAPL');

  await pressButton(/How this was calculated/);

  expect(listRowTexts('Total with dividend cash')).toContain('$5,025.00');
});

describe('the CSV export', () => {
  beforeEach(() => openDetails());

  test('passes the ledger to the share sheet', async () => {
    await pressButton('Export as CSV');

    expect(services.shareSheet.csvFiles).toEqual([
      {
        baseName: 'hindworth-AAPL-2015-01-02',
        text: [
          'date,type,price,units,amount',
          '2015-01-02,purchase,20,50,1000',
          '2024-01-02,dividend,0.5,50,25',
          '2027-01-07,valuation,100,50,5000',
        ].join('\r\n'),
      },
    ]);
  });

  test('shows an error when it fails', async () => {
    services.shareSheet.setOutcome('failed');

    await pressButton('Export as CSV');

    expect(listAlerts()).toEqual(['Couldn’t export the file. Try again.']);
  });

  test('shows no error when it is cancelled', async () => {
    services.shareSheet.setOutcome('cancelled');

    await pressButton('Export as CSV');

    expect(listAlerts()).toEqual([]);
  });
});
