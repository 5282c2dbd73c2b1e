import {defineConfig} from '@playwright/test';
import {getLocalUrl} from './dev/commands/ports';
import {getProductionPreviewPort} from './dev/playwright/productionPreview';
import baseConfig from './playwright.config';

const productionPreviewUrl = getLocalUrl(getProductionPreviewPort());

export default defineConfig(baseConfig, {
  testMatch: '**/e2e/screenshots/*.spec.ts',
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
  // Starts in addition to the server of `baseConfig`.
  webServer: {
    command: 'npx tsx dev/playwright/serveProductionPreview.ts',
    url: productionPreviewUrl,
    timeout: 5 * 60_000,
  },
});
