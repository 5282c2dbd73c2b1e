import {screen, userEvent} from '@testing-library/react-native';
import {launchApp} from '../support/app';
import {openResult, saveScenario, saveScenarios} from '../support/flows';
import {advanceTimers, openTab, pressButton} from '../support/interactions';
import {
  getButton,
  listAlerts,
  queryPaywall,
  queryScenarioRows,
} from '../support/queries';

const WRITE_DELAY_MS = 1000;

let services;

/** Both presses arrive before the first save reaches storage. */
async function doubleTapSave() {
  const {userStore} = services;
  const {setItem} = userStore;
  jest.spyOn(userStore, 'setItem').mockImplementation(async (key, value) => {
    await new Promise(resolve => setTimeout(resolve, WRITE_DELAY_MS));
    await setItem(key, value);
  });
  await userEvent.press(getButton('Save'));
  await userEvent.press(getButton('Save'));
  await advanceTimers(WRITE_DELAY_MS);
}

async function returnToSavedTab() {
  await pressButton('Back');
  await openTab('Saved');
}

beforeEach(async () => {
  services = await launchApp();
});

test('Save confirms, and its button becomes "Saved"', async () => {
  await openResult(services);

  await pressButton('Save');

  expect(listAlerts()).toEqual(['Added to your saved scenarios']);
  expect(getButton('Saved')).toBeOnTheScreen();
});

describe('a second save of the same inputs', () => {
  beforeEach(async () => {
    await saveScenario(services);
    await openResult(services);
    await pressButton('Saved');
  });

  test('shows a notice', () => {
    expect(listAlerts()).toEqual(['This scenario is already saved']);
  });

  test('adds no scenario', async () => {
    await returnToSavedTab();

    expect(queryScenarioRows()).toHaveLength(1);
  });
});

test('a comparison of the same assets in another order is already saved', async () => {
  await saveScenario(services, {kind: 'compare', assets: 'AAPL,KO'});

  await openResult(services, {kind: 'compare', assets: 'KO,AAPL'});

  expect(getButton('Saved')).toBeOnTheScreen();
});

describe('a double tap on Save', () => {
  test('makes one scenario', async () => {
    await openResult(services);

    await doubleTapSave();

    await returnToSavedTab();
    expect(queryScenarioRows()).toHaveLength(1);
  });

  test('saves the tenth scenario without opening the Paywall', async () => {
    await saveScenarios(services, 9);
    await openResult(services);

    await doubleTapSave();

    expect(queryPaywall()).toBeNull();
    await returnToSavedTab();
    expect(screen.getByText('10/10')).toBeOnTheScreen();
  });
});

describe('a save that storage rejects', () => {
  beforeEach(async () => {
    await openResult(services);
    services.userStore.setFailures({writes: true});
    await pressButton('Save');
  });

  test('shows an error', () => {
    expect(listAlerts()).toEqual([
      'Couldn’t save. Free up space on your phone and try again.',
    ]);
  });

  test('adds no scenario', async () => {
    await returnToSavedTab();

    expect(screen.getByText('0/10')).toBeOnTheScreen();
  });

  test('can be repeated once storage accepts writes', async () => {
    services.userStore.setFailures({});

    await pressButton('Save');

    expect(getButton('Saved')).toBeOnTheScreen();
  });
});
