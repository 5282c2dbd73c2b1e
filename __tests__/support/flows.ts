import {screen} from '@testing-library/react-native';
import {
  dispatchEvent,
  enterText,
  fireElementEvent,
  pressButton,
  selectOption,
} from './interactions';

/** Monthly purchases of Apple at 40, 25, 20 and 50: 13.5 shares, worth $1,350. */
export const DCA_PARAMETERS = {
  kind: 'dca',
  amount: 100,
  frequency: 'monthly',
  startDate: '2020-01-31',
  endDate: '2020-04-30',
};

export const COMPARE_PARAMETERS = {kind: 'compare', assets: 'AAPL,BTC-USD'};

/** Without `parameters`, the link is for $1,000 in Apple on 2015-01-02. */
export function buildLink(parameters = {}) {
  const query = new URLSearchParams({
    kind: 'lump',
    assets: 'AAPL',
    startDate: '2015-01-02',
    amount: '1000',
    ...parameters,
  });
  return `hindworth://share?${query}`;
}

export function openUrl(services, url) {
  return dispatchEvent(() => services.linkSource.openUrl(url));
}

export function submitForm(kind) {
  return pressButton(kind === 'compare' ? 'Compare' : 'Calculate');
}

/** Fills a form from the link with `parameters`, and submits it. */
export async function openResult(services, parameters = {}) {
  await openUrl(services, buildLink(parameters));
  await submitForm(parameters.kind);
}

/** Ends on the form's tab. */
export async function saveScenario(services, parameters?) {
  await openResult(services, parameters);
  await pressButton('Save');
  await pressButton('Back');
}

export async function saveScenarios(services, scenarioCount) {
  for (let amount = 1; amount <= scenarioCount; amount++) {
    await saveScenario(services, {amount});
  }
}

/** The asset picker must be open. */
export async function selectSearchResult(symbol) {
  await enterText('Name or ticker', symbol);
  await pressButton(new RegExp(` ${symbol} `));
}

export async function chooseAsset(symbol, fieldLabel = 'Asset') {
  await pressButton(new RegExp(fieldLabel));
  await selectSearchResult(symbol);
}

/** `dateText` has the form "January 2, 2015". */
export async function chooseDate(dateText, fieldLabel = 'Start date') {
  const [month, day, year] = dateText.split(/,? /);
  await pressButton(new RegExp(fieldLabel));
  await selectOption(year);
  await selectOption(month);
  await selectOption(day);
  await pressButton(`Use ${month.slice(0, 3)} ${day}, ${year}`);
}

/** Starts on a Result without a rate. */
export async function setHourlyRate(rateText, currency = 'USD') {
  await pressButton(/Set your hourly rate/);
  await pressButton(/^Currency/);
  await selectOption(new RegExp(currency));
  await enterText('Your hourly rate', rateText);
  await pressButton('Save rate');
}

/** Starts on the Paywall, and closes it. */
export async function buyPro() {
  await pressButton('Buy for $4.99');
  await pressButton('Continue');
}

export function setBillingOutcome(services, outcome) {
  return dispatchEvent(() => services.billing.setOutcome(outcome));
}

/** The test renderer has no layout pass. */
export function layOutShareCard() {
  return fireElementEvent(screen.getByTestId('share-card'), 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width: 360, height: 450}},
  });
}

/** Starts on a Result. */
export async function openSharePreview() {
  await pressButton('Share');
  await layOutShareCard();
}

export function pullToRefresh() {
  const {refreshControl} = screen.getByTestId('saved-list').props;
  return dispatchEvent(refreshControl.props.onRefresh);
}

export function openScenario(title) {
  return fireElementEvent(screen.getByText(title), 'press');
}

export async function renameScenario(title, newTitle) {
  await pressButton(`Options for ${title}`);
  await pressButton('Rename');
  await enterText('Scenario name', newTitle);
  await pressButton('Save');
}

export async function deleteScenario(title) {
  await pressButton(`Options for ${title}`);
  await pressButton('Delete');
}
