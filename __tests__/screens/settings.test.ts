import {screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {launchApp, renderApp, restartApp} from '../support/app';
import {setBillingOutcome} from '../support/flows';
import {
  enterText,
  fireElementEvent,
  openTab,
  pressButton,
  toggleSwitch,
} from '../support/interactions';
import {getButton, listAlerts, listRowTexts} from '../support/queries';

let services;

beforeEach(async () => {
  services = await launchApp();
  await openTab('Settings');
});

describe('an hourly rate of 50', () => {
  async function editRate(rateText) {
    await pressButton(/^Hourly rate/);
    await enterText('Your hourly rate', rateText);
  }

  beforeEach(async () => {
    await editRate('50');
    await pressButton('Save rate');
  });

  test('survives a restart', async () => {
    await restartApp(services);

    await openTab('Settings');
    expect(getButton('Hourly rate $50')).toBeOnTheScreen();
  });

  test('stays in its sheet when a backdrop press closes the keyboard', async () => {
    await editRate('75');
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

    await fireElementEvent(
      screen.getByTestId('sheet-backdrop', {includeHiddenElements: true}),
      'press',
    );

    expect(screen.getByLabelText('Your hourly rate')).toHaveDisplayValue('75');
  });

  test('can be cleared', async () => {
    await pressButton(/^Hourly rate/);

    await pressButton('Clear rate');

    expect(getButton('Hourly rate Not set')).toBeOnTheScreen();
  });

  test('edited to 0 shows an error', async () => {
    await editRate('0');

    await pressButton('Save rate');

    expect(listAlerts()).toEqual([
      'Enter a rate greater than 0, up to 10,000,000',
    ]);
  });

  test('is not replaced by an invalid rate', async () => {
    await editRate('0');

    await pressButton('Save rate');
    await pressButton('Close');

    expect(getButton('Hourly rate $50')).toBeOnTheScreen();
  });

  test('is not replaced by an edit that is closed without saving', async () => {
    await editRate('60');

    await pressButton('Close');

    await pressButton('Hourly rate $50');
    expect(screen.getByLabelText('Your hourly rate')).toHaveDisplayValue('50');
  });
});

describe('the hours per workday', () => {
  async function saveHours(hoursText) {
    await pressButton('Hours per workday 8');
    await enterText('Hours per workday', hoursText);
    await pressButton('Save');
  }

  test.each(['7.5', '24'])('can be %s', async hoursText => {
    await saveHours(hoursText);

    expect(getButton(`Hours per workday ${hoursText}`)).toBeOnTheScreen();
  });

  test.each(['0', '24.5', ''])('cannot be "%s"', async hoursText => {
    await saveHours(hoursText);

    expect(listAlerts()).toEqual(['Enter more than 0 and at most 24 hours']);
  });
});

describe('Restore purchase', () => {
  test('unlocks Pro for an account that owns it', async () => {
    await screen.unmount();
    services.billing.grantPurchase();
    await services.billing.simulateReinstall();
    await renderApp(services);
    await openTab('Settings');

    await pressButton('Restore purchase');

    expect(listAlerts()).toEqual(['Pro is restored']);
    expect(screen.getByText('Hindworth Pro')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await pressButton('Restore purchase');

    expect(listAlerts()).toEqual([
      'No Pro purchase was found for this store account.',
    ]);
  });

  test('says when the store is unreachable', async () => {
    await setBillingOutcome(services, 'unreachable');

    await pressButton('Restore purchase');

    expect(listAlerts()).toEqual([
      'Can’t reach the store. Check your connection and try again.',
    ]);
  });
});

test('a change that storage rejects applies, with an error', async () => {
  services.userStore.setFailures({writes: true});

  await toggleSwitch(/Share anonymous usage/);

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(listAlerts()).toEqual([
    'Couldn’t store your settings. They’ll last until you close the app.',
  ]);
});

test('the disclaimer opens from its row', async () => {
  await pressButton('Disclaimer');

  expect(
    screen.getByText(/Past performance does not predict future results/),
  ).toBeOnTheScreen();
});

test('the version has its build number', () => {
  expect(listRowTexts('Version')).toEqual(['Version', '1.0.0 (1)']);
});

test('the data source is linked', () => {
  expect(screen.getByRole('link', {name: /Tiingo/})).toBeOnTheScreen();
});
