import {launchApp, restartApp} from '../support/app';
import {DCA_PARAMETERS, openResult, setBillingOutcome} from '../support/flows';
import {
  advanceClock,
  advanceTimers,
  dispatchEvent,
  pressButton,
} from '../support/interactions';
import {setNetwork} from '../support/network';
import {queryPaywall} from '../support/queries';

/** Longer than the delay between a result and its prompt. */
const IDLE_DURATION_MS = 5000;

let services;

async function countPromptsAfterIdle() {
  await advanceTimers(IDLE_DURATION_MS);
  return services.reviewPrompter.requestCount;
}

async function saveResult(parameters?) {
  await openResult(services, parameters);
  await pressButton('Save');
}

beforeEach(async () => {
  services = await launchApp();
});

test('a save of the first result prompts', async () => {
  await saveResult();

  expect(await countPromptsAfterIdle()).toBe(1);
});

test.each([
  [119, 1],
  [120, 2],
])(
  'a save %d days after a prompt brings the total to %d',
  async (days, expected) => {
    await saveResult();
    await advanceTimers(IDLE_DURATION_MS);
    advanceClock({days});
    await restartApp(services);

    await saveResult({amount: 5});

    expect(await countPromptsAfterIdle()).toBe(expected);
  },
);

test('a failed calculation does not count as a result', async () => {
  await setNetwork(services, 'serverError', 'symbol=KO');
  await openResult(services, {assets: 'KO'});

  await openResult(services);
  await openResult(services);

  expect(await countPromptsAfterIdle()).toBe(0);
});

describe('after two results', () => {
  beforeEach(async () => {
    await openResult(services);
    await openResult(services);
  });

  test('there is no prompt', async () => {
    expect(await countPromptsAfterIdle()).toBe(0);
  });

  test('the third result prompts, also after a restart', async () => {
    await restartApp(services);

    await openResult(services);

    expect(await countPromptsAfterIdle()).toBe(1);
  });

  test.each([
    ['an error screen', 'KO'],
    ['a cached result with an error', 'AAPL'],
  ])('there is no prompt over %s', async (_name, symbol) => {
    await restartApp(services);
    await setNetwork(services, 'serverError', '/prices');

    await openResult(services, {assets: symbol});

    expect(await countPromptsAfterIdle()).toBe(0);
  });

  test('there is no prompt over a failed save', async () => {
    await openResult(services);
    services.userStore.setFailures({writes: true});

    await pressButton('Save');

    expect(await countPromptsAfterIdle()).toBe(0);
  });

  test('there is no prompt over a storage error', async () => {
    services.userStore.setFailures({writes: true});

    await openResult(services);

    expect(await countPromptsAfterIdle()).toBe(0);
  });

  test.each([
    ['the share preview', 'Share'],
    ['the hourly rate sheet', /Set your hourly rate/],
  ])('there is no prompt over %s', async (_name, buttonName) => {
    await openResult(services);

    await pressButton(buttonName);

    expect(await countPromptsAfterIdle()).toBe(0);
  });

  test('there is no prompt over the Paywall', async () => {
    await dispatchEvent(services.billing.grantPurchase);
    await openResult(services, DCA_PARAMETERS);
    await setBillingOutcome(services, 'refunded');

    await pressButton('Edit inputs');

    expect(queryPaywall()).toBeOnTheScreen();
    expect(await countPromptsAfterIdle()).toBe(0);
  });
});
