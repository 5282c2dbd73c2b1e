import {test as base, expect, type BrowserContext} from '@playwright/test';
import {getE2ePorts, getLocalUrl} from '../../dev/commands/ports';
import {AppDriver} from '../../dev/playwright/AppDriver';

export {expect};

export const SERVER_URL = getLocalUrl(getE2ePorts().api);

/** Collects uncaught exceptions and `console.error` calls, except those of an injected fault. */
function collectErrors(context: BrowserContext) {
  const errors: string[] = [];
  context.on('weberror', event => errors.push(String(event.error().stack)));
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !message.text().includes('Injected fault')
    ) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** `recipientApp` has a browser profile of its own. A page error in either app fails the test. */
export const test = base.extend<{app: AppDriver; recipientApp: AppDriver}>({
  app: async ({context, page}, provide) => {
    const errors = collectErrors(context);
    await provide(new AppDriver(page));
    expect(errors).toEqual([]);
  },
  recipientApp: async ({browser}, provide) => {
    const context = await browser.newContext();
    const errors = collectErrors(context);
    await provide(new AppDriver(await context.newPage()));
    await context.close();
    expect(errors).toEqual([]);
  },
});
