import type {Page} from '@playwright/test';
import {SAMPLE_NOW} from '../fakes/fakeClock';
import type {ControllableServices} from '../fakes/fakeServices';
import type {PreviewOptions} from '../preview/previewOptions';

interface SafeAreaInsets {
  top: number;
  bottom: number;
}

/** The status bar and home indicator of a 390 × 844 phone. */
export const PHONE_INSETS: SafeAreaInsets = {top: 47, bottom: 34};

type ServiceMethod = {
  [
    Name in keyof ControllableServices
  ]: `${Name}.${string & keyof ControllableServices[Name]}`;
}[keyof ControllableServices];

interface ServiceSetup {
  /** Written to the user store before the first launch, and not again on a reload. */
  userEntries?: Record<string, string>;
  /** Replaces service methods. `hang` returns a promise that never settles. */
  faults?: Partial<Record<ServiceMethod, 'throw' | 'reject' | 'hang'>>;
  /** Limits the `network` condition to the requests whose URL contains this text. */
  networkUrlFilter?: string;
}

export interface OpenPreviewOptions extends PreviewOptions, ServiceSetup {
  /** A `/share?…` path opens as the initial link. */
  path?: string;
  insets?: SafeAreaInsets;
}

/** Runs in the page. The preview assigns `window.previewServices` just before the app's first render. */
function interceptServices({
  userEntries = {},
  faults = {},
  networkUrlFilter,
}: ServiceSetup): void {
  Object.defineProperty(window, 'previewServices', {
    configurable: true,
    set(services: ControllableServices) {
      if (!sessionStorage.getItem('isSeeded')) {
        sessionStorage.setItem('isSeeded', 'true');
        for (const [key, value] of Object.entries(userEntries)) {
          services.userStore.setItem(key, value);
        }
      }
      for (const [method, fault] of Object.entries(faults)) {
        const [serviceName, methodName] = method.split('.');
        const error = new Error(`Injected fault in ${method}`);
        Reflect.set(Reflect.get(services, serviceName), methodName, () => {
          if (fault === 'throw') {
            throw error;
          }
          return fault === 'reject'
            ? Promise.reject(error)
            : new Promise(() => {});
        });
      }
      services.network.setCondition(
        window.previewOptions?.network ?? 'online',
        networkUrlFilter,
      );
      Object.defineProperty(window, 'previewServices', {value: services});
    },
  });
}

/** Loads the preview with a fixed clock, and resolves once `window.previewServices` is set. */
export async function openPreview(
  page: Page,
  {
    path = '/',
    insets,
    userEntries,
    faults,
    networkUrlFilter,
    ...options
  }: OpenPreviewOptions = {},
): Promise<void> {
  if (insets) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  }
  await page.addInitScript(
    previewOptions => {
      window.previewOptions = previewOptions;
    },
    {now: SAMPLE_NOW, ...options},
  );
  await page.addInitScript(interceptServices, {
    userEntries,
    faults,
    networkUrlFilter,
  });
  await page.goto(path);
  await page.waitForFunction(
    () => (window.frames[0] ?? window).previewServices !== undefined,
  );
}
