import {screen} from '@testing-library/react-native';
import {createServices, launchApp, renderApp, restartApp} from '../support/app';
import {
  enterText,
  openTab,
  pressButton,
  selectOption,
} from '../support/interactions';
import {getButton, getTab, listAlerts} from '../support/queries';

test('the first launch shows the disclaimer', async () => {
  await renderApp(createServices());

  expect(screen.getByText(/not financial advice/)).toBeOnTheScreen();
});

test('later launches open Calculate', async () => {
  await restartApp(await launchApp());

  expect(getTab('Calculate')).toBeSelected();
});

test('Continue stores the rate and its currency', async () => {
  await renderApp(createServices());
  await pressButton('Currency: USD');
  await selectOption(/EUR/);
  await enterText('Your hourly rate', '27,50');

  await pressButton('Continue');

  await openTab('Settings');
  expect(getButton('Hourly rate €27.50')).toBeOnTheScreen();
});

test('a rate of 0 gets a message and disables Continue', async () => {
  await renderApp(createServices());

  await enterText('Your hourly rate', '0');

  expect(listAlerts()).toEqual([
    'Enter a rate greater than 0, up to 10,000,000',
  ]);
  expect(getButton('Continue')).toBeDisabled();
});

test('the currency defaults to that of the device’s region', async () => {
  await renderApp(createServices({locale: 'en-GB'}));

  expect(getButton('Currency: GBP')).toBeOnTheScreen();
});

test('the typed rate is kept while the privacy policy is open', async () => {
  await renderApp(createServices());
  await enterText('Your hourly rate', '50');

  await pressButton('Privacy policy');
  await pressButton('Back');

  expect(screen.getByLabelText('Your hourly rate')).toHaveDisplayValue('50');
});
