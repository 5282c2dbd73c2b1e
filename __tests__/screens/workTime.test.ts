import {screen} from '@testing-library/react-native';
import {launchApp, restartApp} from '../support/app';
import {openResult, setHourlyRate} from '../support/flows';
import {enterText, openTab, pressButton} from '../support/interactions';
import {setNetwork} from '../support/network';
import {listRowTexts, queryCurrentValue} from '../support/queries';

let services;

const listWorkTimeTexts = () => listRowTexts(/work-time/i);

beforeEach(async () => {
  services = await launchApp({unitsPerUsd: {EUR: 0.8}});
  await openResult(services);
});

test.each([
  ['1000', '4.0 hours of work-time', '0.5 days at $1,000 an hour'],
  ['250', '2.0 days of work-time', 'At $250 an hour'],
  ['50', '2.0 weeks of work-time', '10.0 days at $50 an hour'],
  ['1', '1.9 years of work-time', '500.0 days at $1 an hour'],
])('a $4,000 gain at a rate of %s is "%s"', async (rateText, title, detail) => {
  await setHourlyRate(rateText);

  expect(listWorkTimeTexts()).toEqual([title, detail]);
});

test('a loss is work-time lost', async () => {
  await setHourlyRate('50');

  await openResult(services, {assets: 'PTON'});

  expect(screen.getByText('2.0 days of work-time lost')).toBeOnTheScreen();
});

test('the hours per workday change the number of days', async () => {
  await setHourlyRate('50');
  await pressButton('Back');
  await openTab('Settings');
  await pressButton(/Hours per workday/);
  await enterText('Hours per workday', '4');
  await pressButton('Save');

  await openResult(services);

  expect(screen.getByText('20.0 days at $50 an hour')).toBeOnTheScreen();
});

describe('a rate of EUR 40', () => {
  const expectedTexts = ['2.0 weeks of work-time', '10.0 days at €40 an hour'];

  test('is converted at 1.25 dollars a euro', async () => {
    await setHourlyRate('40', 'EUR');

    expect(listWorkTimeTexts()).toEqual(expectedTexts);
  });

  test('is converted at the cached exchange rate offline', async () => {
    await setHourlyRate('40', 'EUR');
    await setNetwork(services, 'offline');
    await restartApp(services);

    await openResult(services);

    expect(listWorkTimeTexts()).toEqual(expectedTexts);
  });

  describe('without an exchange rate', () => {
    beforeEach(async () => {
      await setNetwork(services, 'serverError', '/fx');
      await setHourlyRate('40', 'EUR');
    });

    test('fails only the work-time row', () => {
      expect(listWorkTimeTexts()).toEqual([
        'Work-time unavailable',
        'No exchange rate for EUR',
      ]);
      expect(queryCurrentValue()).toHaveTextContent('$5,000.00');
    });

    test('is converted after Retry', async () => {
      await setNetwork(services, 'online');

      await pressButton('Retry');

      expect(listWorkTimeTexts()).toEqual(expectedTexts);
    });
  });
});
