import type {Page} from '@playwright/test';
import {SAMPLE_NOW} from '../fakes/fakeClock';
import type {PreviewOptions} from '../preview/previewOptions';

interface SafeAreaInsets {
  top: number;
  bottom: number;
}

/** The status bar and home indicator of a 390 × 844 phone. */
export const PHONE_INSETS: SafeAreaInsets = {top: 47, bottom: 34};

export interface OpenPreviewOptions extends PreviewOptions {
  /** A `/share?…` path opens as the initial link. */
  path?: string;
  insets?: SafeAreaInsets;
}

/** Loads the preview with a fixed clock, and resolves once `window.previewServices` is set. */
export async function openPreview(
  page: Page,
  {path = '/', insets, ...options}: OpenPreviewOptions = {},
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
  await page.goto(path);
  await page.waitForFunction(
    () => (window.frames[0] ?? window).previewServices !== undefined,
  );
}
