import {defineConfig} from '@playwright/test';
import {loadEnvFile} from './dev/commands/command';
import {getE2ePorts, getLocalUrl} from './dev/commands/ports';
import {findChromium} from './dev/playwright/findChromium';

loadEnvFile();

const previewPort = getE2ePorts().preview;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/e2e/*.spec.ts',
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
  webServer: {
    command: 'npx tsx dev/commands/serveE2e.ts',
    wait: {stdout: /Hindworth is ready/},
    stdout: 'pipe',
    // Long enough for a first build of the server.
    timeout: 15 * 60_000,
  },
});
