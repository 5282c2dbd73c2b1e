import {defineConfig} from '@playwright/test';
import {loadEnvFile} from './dev/commands/command';
import {getE2ePorts, getLocalUrl} from './dev/commands/ports';
import {findChromium} from './dev/playwright/findChromium';
import {getProductionPreviewPort} from './dev/playwright/productionPreview';

loadEnvFile();

const previewPort = getE2ePorts().preview;
const productionPreviewUrl = getLocalUrl(getProductionPreviewPort());

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // Playwright empties this directory, so concurrent runs each need their own.
  outputDir: `test-results/${previewPort}`,
  // The first page load also compiles the app.
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: getLocalUrl(previewPort),
    launchOptions: {executablePath: findChromium()},
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      // A snackbar can close before a busy machine captures it.
      retries: 1,
      use: {
        // The production build loads several times faster than the development server's modules.
        baseURL: productionPreviewUrl,
        // Storage is cleared between screenshots, without the cost of a new browser window.
        reuseContext: true,
        deviceScaleFactor: 2,
        actionTimeout: 15_000,
        contextOptions: {reducedMotion: 'reduce'},
      },
    },
  ],
  webServer: [
    {
      command: 'npx tsx dev/commands/serveE2e.ts',
      wait: {stdout: /Hindworth is ready/},
      stdout: 'pipe',
      // Long enough for a first build of the server.
      timeout: 15 * 60_000,
    },
    {
      command: 'npx tsx dev/playwright/serveProductionPreview.ts',
      url: productionPreviewUrl,
      timeout: 5 * 60_000,
    },
  ],
});
