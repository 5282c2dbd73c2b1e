import {createServices, launchApp, renderApp, restartApp} from '../support/app';
import {
  buildLink,
  buyPro,
  DCA_PARAMETERS,
  openResult,
  openSharePreview,
  openUrl,
  saveScenario,
  setBillingOutcome,
} from '../support/flows';
import {
  advanceTimers,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../support/interactions';
import {setNetwork} from '../support/network';

const FLUSH_INTERVAL_MS = 30_000;
const ANALYTICS_SWITCH = /Share anonymous usage/;

let services;

async function receiveEvents() {
  await advanceTimers(FLUSH_INTERVAL_MS);
  return services.api.getEvents();
}

async function receiveEventNames() {
  return (await receiveEvents()).map(event => event.name);
}

/** Starts on a Result. */
async function disableAnalytics() {
  await pressButton('Back');
  await openTab('Settings');
  await toggleSwitch(ANALYTICS_SWITCH);
}

describe('during onboarding', () => {
  beforeEach(async () => {
    services = createServices({initialUrl: buildLink(DCA_PARAMETERS)});
    await renderApp(services);
  });

  test('nothing is sent before Continue', async () => {
    expect(await receiveEventNames()).toEqual([]);

    await pressButton('Continue');
    expect(await receiveEventNames()).toEqual(['paywall_view']);
  });

  test('opting out stops all later events', async () => {
    await toggleSwitch(ANALYTICS_SWITCH);

    await pressButton('Continue');
    await buyPro();

    expect(await receiveEventNames()).toEqual([]);
  });
});

describe('after onboarding', () => {
  beforeEach(async () => {
    services = await launchApp();
  });

  test('a result sends calc_run, with no ticker or amount', async () => {
    await openResult(services);

    expect(await receiveEvents()).toEqual([
      {
        name: 'calc_run',
        id: '00000000-0000-4000-8000-000000000002',
        installId: '00000000-0000-4000-8000-000000000001',
        occurredAt: expect.stringMatching(/^2027-01-08T10:00/),
      },
    ]);
  });

  test('a failed calculation sends nothing', async () => {
    await setNetwork(services, 'serverError', '/prices');

    await openResult(services);

    expect(await receiveEventNames()).toEqual([]);
  });

  test('saving the same result twice sends one scenario_saved', async () => {
    await openResult(services);

    await pressButton('Save');
    await pressButton('Saved');

    expect(await receiveEventNames()).toEqual(['calc_run', 'scenario_saved']);
  });

  test.each([
    ['shared', ['calc_run', 'share']],
    ['cancelled', ['calc_run']],
  ])('the share outcome "%s" sends %j', async (outcome, expected) => {
    services.shareSheet.setOutcome(outcome);
    await openResult(services);
    await openSharePreview();

    await pressButton('Share');

    expect(await receiveEventNames()).toEqual(expected);
  });

  test.each([
    ['success', ['paywall_view', 'purchase']],
    ['cancelled', ['paywall_view']],
    ['pending', ['paywall_view']],
  ])('the billing outcome "%s" sends %j', async (outcome, expected) => {
    await setBillingOutcome(services, outcome);
    await selectOption('DCA, needs Pro');

    await pressButton('Buy for $4.99');

    expect(await receiveEventNames()).toEqual(expected);
  });

  test('a price request carries only the symbol', async () => {
    await openResult(services);
    await receiveEvents();

    await openUrl(services, buildLink({assets: 'KO'}));

    const {url, headers, body} = services.network.requests.at(-1);
    expect({url, headers: [...headers], body}).toEqual({
      url: 'https://api.hindworth.test/prices?symbol=KO',
      headers: [],
      body: null,
    });
  });

  test('nothing is sent after opting out in Settings', async () => {
    await openTab('Settings');
    await toggleSwitch(ANALYTICS_SWITCH);

    await saveScenario(services);

    expect(await receiveEventNames()).toEqual([]);
  });

  test('opting in again uses a new install id', async () => {
    await openResult(services);
    await receiveEvents();
    await disableAnalytics();
    await toggleSwitch(ANALYTICS_SWITCH);

    await openResult(services);

    const [firstEvent, secondEvent] = await receiveEvents();
    expect(secondEvent.installId).not.toBe(firstEvent.installId);
  });

  describe('an event that is queued offline', () => {
    beforeEach(async () => {
      await openUrl(services, buildLink());
      await setNetwork(services, 'offline');
      await pressButton('Calculate');
    });

    test('is sent on reconnection after a restart', async () => {
      await restartApp(services);

      await setNetwork(services, 'online');

      expect(services.api.getEvents()).toMatchObject([{name: 'calc_run'}]);
    });

    test('is discarded by opting out', async () => {
      await disableAnalytics();

      await setNetwork(services, 'online');

      expect(await receiveEventNames()).toEqual([]);
    });
  });
});
