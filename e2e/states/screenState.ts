import {expect} from '@playwright/test';
import type {NetworkCondition} from '../../dev/fakes/fakeNetwork';
import type {
  AppDriver,
  LaunchOptions,
  TextMatcher,
} from '../../dev/playwright/AppDriver';

/** The name of a control to press, or any other action. */
type Step = TextMatcher | ((app: AppDriver) => Promise<unknown>);

export interface ScreenState extends LaunchOptions {
  steps?: Step[];
  /** Identifies the state. A screenshot scrolls it into view. */
  expectedText: TextMatcher;
  isKeyboardOpen?: boolean;
}

export type ScreenStates = Record<string, ScreenState>;

/** Prefixes each state's name with `screenName`, and applies `defaults` to it. */
export function defineStates(
  screenName: string,
  defaults: ScreenState,
  states: Record<string, Partial<ScreenState>>,
): ScreenStates {
  return Object.fromEntries(
    Object.entries(states).map(([name, state]) => [
      `${screenName}-${name}`,
      {
        ...defaults,
        ...state,
        settings: {...defaults.settings, ...state.settings},
      },
    ]),
  );
}

export async function enterState(
  app: AppDriver,
  {steps = [], expectedText, ...options}: ScreenState,
) {
  await app.launch(options);
  for (const step of steps) {
    await (typeof step === 'function' ? step(app) : app.pressControl(step));
  }
  await expect(app.getText(expectedText).last()).toBeVisible();
}

export function openTab(name: string): Step {
  return app => app.openTab(name);
}

export function fillField(label: string, text: string): Step {
  return app => app.getField(label).fill(text);
}

export function waitForText(text: TextMatcher): Step {
  return app => app.getText(text).last().waitFor();
}

export function setNetwork(condition: NetworkCondition): Step {
  return app => app.setNetwork(condition);
}

export function rejectUserWrites(app: AppDriver) {
  return app.page.evaluate(() => {
    window.previewServices.userStore.setItem = () =>
      Promise.reject(new Error('Injected fault in userStore.setItem'));
  });
}

export function scrubChart(app: AppDriver) {
  return app.dragAcross(app.getChart(), 0.3, 0.62);
}

export function waitForSheetToClose(app: AppDriver) {
  return app.getSheet().waitFor({state: 'detached'});
}
