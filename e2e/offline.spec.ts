import type {AppDriver} from '../dev/playwright/AppDriver';
import {LUMP_SUM} from '../dev/playwright/linkParameters';
import {formatAppleValue} from './support/expectedValues';
import {expect, test} from './support/fixtures';

const CACHE_BANNER = 'Prices as of Jan 7, 2027';

async function reopenResultOffline(app: AppDriver) {
  await app.openResult(LUMP_SUM);
  await app.waitForPriceCache();
  await app.openResult(LUMP_SUM, {network: 'offline'});
}

test('an offline launch calculates from cached prices, under a banner', async ({
  app,
}) => {
  await reopenResultOffline(app);

  await expect(app.getText(CACHE_BANNER)).toBeVisible();
  await expect(app.getCurrentValue()).toHaveText(formatAppleValue());
});

test('reconnecting removes the cached prices banner', async ({app}) => {
  await reopenResultOffline(app);
  await app.getText(CACHE_BANNER).waitFor();
  await app.setNetwork('online');

  await expect(app.getText(CACHE_BANNER)).toBeHidden();
});

test('reconnecting replaces "Needs connection" with the result', async ({
  app,
}) => {
  await app.launch({
    parameters: LUMP_SUM,
    recentSymbols: ['AAPL'],
    network: 'offline',
  });
  await app.pressControl('Calculate');
  await app.getText('Needs connection').waitFor();
  await app.setNetwork('online');

  await expect(app.getCurrentValue()).toHaveText(formatAppleValue());
});
