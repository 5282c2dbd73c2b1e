import type {Page} from '@playwright/test';

export interface RenderCounts {
  commitCount: number;
  /** Writes of an SVG path's `d` attribute, those of new paths included. */
  pathWriteCount: number;
}

declare global {
  interface Window {
    renderCounts: RenderCounts;
  }
}

const IDLE_INTERVAL_MS = 500;

/** Call before the page loads: React looks for its DevTools hook only once. */
export async function installRenderCounters(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.renderCounts = {commitCount: 0, pathWriteCount: 0};
    Reflect.set(window, '__REACT_DEVTOOLS_GLOBAL_HOOK__', {
      supportsFiber: true,
      renderers: new Map(),
      inject() {
        return 1;
      },
      onCommitFiberRoot() {
        window.renderCounts.commitCount += 1;
      },
    });
    SVGPathElement.prototype.setAttribute = function (name, value) {
      if (name === 'd') {
        window.renderCounts.pathWriteCount += 1;
      }
      Element.prototype.setAttribute.call(this, name, value);
    };
  });
}

/** Returns the counts since the previous call, and resets them. */
export function readAndResetRenderCounts(page: Page): Promise<RenderCounts> {
  return page.evaluate(() => {
    const counts = window.renderCounts;
    window.renderCounts = {commitCount: 0, pathWriteCount: 0};
    return counts;
  });
}

/** Resolves, with the counts reset, after `IDLE_INTERVAL_MS` without a commit. */
export async function waitForRenderIdle(page: Page): Promise<void> {
  do {
    await page.waitForTimeout(IDLE_INTERVAL_MS);
  } while ((await readAndResetRenderCounts(page)).commitCount > 0);
}
