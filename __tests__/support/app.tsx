import {render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import App from '../../App';
import {createEmitter} from '../../dev/fakes/emitter';
import {createFakeClock, SAMPLE_NOW} from '../../dev/fakes/fakeClock';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {DEFAULT_HISTORIES} from './histories';
import {dispatchEvent, flushUpdates, pressButton} from './interactions';

const appStateEmitter = createEmitter();

/**
 * Starts Jest's fake timers at `now`; the app's clock follows them.
 * `histories` replace the default ones of the same symbols.
 */
export function createServices({
  now = SAMPLE_NOW,
  histories = [],
  isPro = false,
  ...options
} = {}) {
  jest.useFakeTimers({now: new Date(now)});
  const services = createFakeServices({
    ...options,
    histories: [...DEFAULT_HISTORIES, ...histories],
  });
  if (isPro) {
    services.billing.grantPurchase();
  }
  return {...services, clock: createFakeClock()};
}

export async function renderApp(services) {
  AppState.addEventListener.mockImplementation((_type, listener) => ({
    remove: appStateEmitter.subscribe(listener),
  }));
  await render(<App services={services} />);
  await flushUpdates();
}

/** Installs the app and completes onboarding. Takes the options of `createServices`. */
export async function launchApp(options?) {
  const services = createServices(options);
  await renderApp(services);
  await pressButton('Continue');
  return services;
}

/** Discards everything that is not in storage. */
export async function restartApp(services) {
  await screen.unmount();
  await renderApp(services);
}

export function setAppState(appState) {
  return dispatchEvent(() => appStateEmitter.emit(appState));
}

/** Moves the app to the background, and back to the foreground at `now`. */
export async function resumeAppAt(now) {
  await setAppState('background');
  jest.setSystemTime(new Date(now));
  await setAppState('active');
}
