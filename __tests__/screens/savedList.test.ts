import {screen} from '@testing-library/react-native';
import {launchApp, restartApp} from '../support/app';
import {
  deleteScenario,
  openScenario,
  renameScenario,
  saveScenario,
  saveScenarios,
} from '../support/flows';
import {
  dispatchEvent,
  fireElementEvent,
  openTab,
  pressButton,
  runAccessibilityAction,
} from '../support/interactions';
import {
  getTab,
  listAlerts,
  listTexts,
  queryCurrentValue,
  queryPaywall,
  queryScenarioRows,
} from '../support/queries';

const WRITE_ERROR_MESSAGE = 'Couldn’t store that change. Try again.';

let services;

const getScenarioRow = () => screen.getByTestId('scenario-row');

beforeEach(async () => {
  services = await launchApp();
});

describe('the empty state', () => {
  beforeEach(() => openTab('Saved'));

  test('shows "No saved scenarios yet"', () => {
    expect(screen.getByText('No saved scenarios yet')).toBeOnTheScreen();
  });

  test('has a button that opens Calculate', async () => {
    await pressButton('Calculate');

    expect(getTab('Calculate')).toBeSelected();
  });
});

describe('with one scenario', () => {
  beforeEach(async () => {
    await saveScenario(services);
    await restartApp(services);
    await openTab('Saved');
  });

  test('the row has the title, the kind, the amount and both values', () => {
    expect(listTexts(getScenarioRow())).toEqual([
      'Apple since 2015',
      'Lump sum · $1,000 invested',
      '$5,000.00',
      '$0.00 since saved',
      'Saved at $5,000.00',
    ]);
  });

  test('the count is 1/10', () => {
    expect(screen.getByText('1/10')).toBeOnTheScreen();
  });

  test('the count is hidden with Pro', async () => {
    await dispatchEvent(services.billing.grantPurchase);

    expect(screen.queryByText('1/10')).toBeNull();
  });

  test('a tap opens the Result', async () => {
    await openScenario('Apple since 2015');

    expect(queryCurrentValue()).toHaveTextContent('$5,000.00');
  });

  test('a long press opens the rename form with the title', async () => {
    await fireElementEvent(getScenarioRow(), 'longPress');

    expect(screen.getByLabelText('Scenario name')).toHaveDisplayValue(
      'Apple since 2015',
    );
  });

  test('a new title survives a restart', async () => {
    await renameScenario('Apple since 2015', 'First salary');

    await restartApp(services);
    await openTab('Saved');
    expect(screen.getByText('First salary')).toBeOnTheScreen();
  });

  test('a blank title is refused', async () => {
    await renameScenario('Apple since 2015', '  ');

    expect(listAlerts()).toEqual(['Enter a name']);
    expect(getScenarioRow()).toHaveTextContent(/Apple since 2015/);
  });

  test('a rename that storage rejects shows an error and keeps the typed title', async () => {
    services.userStore.setFailures({writes: true});

    await renameScenario('Apple since 2015', 'First salary');

    expect(listAlerts()).toEqual([WRITE_ERROR_MESSAGE]);
    expect(screen.getByLabelText('Scenario name')).toHaveDisplayValue(
      'First salary',
    );
  });

  test('a deletion survives a restart', async () => {
    await deleteScenario('Apple since 2015');

    await restartApp(services);
    await openTab('Saved');
    expect(screen.getByText('No saved scenarios yet')).toBeOnTheScreen();
  });

  test('a screen reader can delete the row', async () => {
    await runAccessibilityAction(getScenarioRow(), 'delete');

    expect(queryScenarioRows()).toEqual([]);
  });

  test('a deletion that storage rejects shows an error and keeps the row', async () => {
    services.userStore.setFailures({writes: true});

    await deleteScenario('Apple since 2015');

    expect(listAlerts()).toEqual([WRITE_ERROR_MESSAGE]);
    expect(queryScenarioRows()).toHaveLength(1);
  });

  test('Undo stores a deleted scenario again', async () => {
    await deleteScenario('Apple since 2015');

    await pressButton('Undo');

    await restartApp(services);
    await openTab('Saved');
    expect(screen.getByText('Apple since 2015')).toBeOnTheScreen();
  });

  test('an unreadable record is reported and leaves the row readable', async () => {
    services.userStore.entries.set('scenario:corrupt', '{"version":');

    await restartApp(services);
    await openTab('Saved');

    expect(listAlerts()).toEqual([
      '1 scenario couldn’t be read. It’s still kept on this phone.',
    ]);
    expect(queryScenarioRows()).toHaveLength(1);
  });
});

test('Undo restores a row at its index, newest first', async () => {
  await saveScenario(services, {assets: 'AAPL'});
  await saveScenario(services, {assets: 'KO'});
  await saveScenario(services, {assets: 'NVDA'});
  await openTab('Saved');
  await deleteScenario('Coca-Cola since 2015');

  await pressButton('Undo');

  expect(queryScenarioRows().map(row => listTexts(row)[0])).toEqual([
    'NVIDIA since 2015',
    'Coca-Cola since 2015',
    'Apple since 2015',
  ]);
});

test('at 10/10 the list offers Pro', async () => {
  await saveScenarios(services, 10);
  await openTab('Saved');

  await pressButton('See Pro');

  expect(queryPaywall()).toBeOnTheScreen();
});
