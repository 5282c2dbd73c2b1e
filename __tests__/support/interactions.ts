import {act, fireEvent, screen} from '@testing-library/react-native';
import {add} from 'date-fns/add';
import {getTab} from './queries';

const FLUSH_STEP_MS = 75;
/** React renders between steps. Together they cover the search debounce and a sheet's transition. */
const FLUSH_STEP_COUNT = 4;

/** Runs the requests, storage calls and transitions that the last event started. */
export async function flushUpdates() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_STEP_MS));
  }
}

/** Runs `emitEvent`, which notifies the app from outside React, and flushes its updates. */
export async function dispatchEvent(emitEvent) {
  await act(async () => emitEvent());
  await flushUpdates();
}

/** Moves the clock forward without running timers. */
export function advanceClock(duration) {
  jest.setSystemTime(add(Date.now(), duration));
}

export function advanceTimers(durationMs) {
  return dispatchEvent(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function fireElementEvent(element, eventName, ...eventData) {
  await fireEvent(element, eventName, ...eventData);
  await flushUpdates();
}

async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, {name, disabled: false}));
  await flushUpdates();
}

export const pressButton = name => pressControl('button', name);
export const selectOption = name => pressControl('radio', name);
export const toggleSwitch = name => pressControl('switch', name);
export const openTab = name => fireElementEvent(getTab(name), 'press');

export function enterText(label, text) {
  return fireElementEvent(screen.getByLabelText(label), 'changeText', text);
}

export function runAccessibilityAction(element, actionName) {
  return fireElementEvent(element, 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}
