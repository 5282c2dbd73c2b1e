import {defineConfig} from '@playwright/test';
import which from 'which';
import {loadEnvFile} from './dev/commands/command';
import {getE2ePorts, getLocalUrl} from './dev/commands/ports';

loadEnvFile();

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, {nothrow: true}))
      .find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

const previewPort = getE2ePorts().preview;

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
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
      use: {deviceScaleFactor: 2},
    },
  ],
  webServer: {
    command: 'npx tsx dev/commands/serveE2e.ts',
    wait: {stdout: /Hindworth is ready/},
    stdout: 'pipe',
    // Long enough for a first build of the server.
    timeout: 15 * 60_000,
  },
});
