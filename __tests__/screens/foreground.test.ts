import {screen} from '@testing-library/react-native';
import {launchApp, resumeAppAt} from '../support/app';
import {buildLink, openResult, openUrl, saveScenario} from '../support/flows';
import {addCloses, APPLE} from '../support/histories';
import {advanceTimers, openTab, selectOption} from '../support/interactions';
import {setNetwork} from '../support/network';
import {getButton, listAlerts, queryCurrentValue} from '../support/queries';

const MONDAY_NOON = '2027-01-11T12:00';

let services;

async function resumeOnMonday() {
  services.api.setHistory(addCloses(APPLE, {'2027-01-08': 110}));
  await resumeAppAt(MONDAY_NOON);
}

beforeEach(async () => {
  services = await launchApp();
});

describe('on returning to the foreground on a later day', () => {
  test('the date presets count back from the new day', async () => {
    await resumeOnMonday();

    await selectOption('1y ago');

    expect(getButton('Start date Jan 11, 2026')).toBeOnTheScreen();
  });

  test('the day of the launch becomes a valid start date', async () => {
    await openUrl(services, buildLink({startDate: '2027-01-08'}));

    await resumeOnMonday();

    expect(getButton('Calculate')).toBeEnabled();
  });

  test('an open Result shows the new close', async () => {
    await openResult(services);

    await resumeOnMonday();

    expect(queryCurrentValue()).toHaveTextContent('$5,500.00');
  });

  test('the open Saved tab re-values its rows', async () => {
    await saveScenario(services);
    await openTab('Saved');

    await resumeOnMonday();

    expect(screen.getByText('+$500.00 since saved')).toBeOnTheScreen();
  });

  test('an open Result that cannot be refreshed dates its value', async () => {
    await openResult(services);
    await setNetwork(services, 'unreachable');

    await resumeAppAt('2027-01-20T12:00');

    expect(screen.getByText('Worth on Jan 7, 2027')).toBeOnTheScreen();
    expect(listAlerts()).toEqual(['Prices as of Jan 7, 2027']);
  });
});

test('the date advances at midnight while the app stays open', async () => {
  await resumeAppAt('2027-01-08T23:59:30');

  await advanceTimers(60_000);

  await selectOption('1y ago');
  expect(getButton('Start date Jan 9, 2026')).toBeOnTheScreen();
});
