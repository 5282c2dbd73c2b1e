import {expect, type Locator, type Page} from '@playwright/test';
import type {NetworkCondition} from '../fakes/fakeNetwork';
import {openPreview, type OpenPreviewOptions} from './openPreview';
import {buildSharePath, type LinkParameters} from './linkParameters';
import {buildUserEntries, type UserData} from './userData';

export interface LaunchOptions extends OpenPreviewOptions, UserData {
  /** Pre-fills a form, as the initial link. */
  parameters?: Partial<LinkParameters>;
}

/** A string matches the whole text. */
export type TextMatcher = string | RegExp;

const DRAG_STEP_COUNT = 12;

/** The page object of the preview. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async launch({
    parameters,
    settings,
    recentSymbols,
    scenarios,
    ...options
  }: LaunchOptions = {}): Promise<void> {
    const {isPro} = options;
    await openPreview(this.page, {
      path: parameters && buildSharePath(parameters),
      userEntries: await buildUserEntries({
        settings,
        isPro,
        recentSymbols,
        scenarios,
      }),
      isSampleLabelHidden: true,
      ...options,
    });
  }

  /** A button, radio button or switch. An open sheet is last in the document, so its control wins. */
  getControl(name: TextMatcher): Locator {
    const options = {name, exact: true};
    return this.page
      .getByRole('button', options)
      .or(this.page.getByRole('radio', options))
      .or(this.page.getByRole('switch', options))
      .last();
  }

  getText(text: TextMatcher): Locator {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', {name: label, exact: true});
  }

  getSheet(): Locator {
    return this.page.locator('[aria-modal="true"]');
  }

  getChart(): Locator {
    return this.page.getByRole('slider');
  }

  getCurrentValue(): Locator {
    return this.page.getByTestId('current-value');
  }

  getScenarioRows(): Locator {
    return this.page.getByRole('button', {name: /since saved/});
  }

  async pressControl(name: TextMatcher): Promise<void> {
    await this.getControl(name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', {name}).click();
  }

  /** Known matches can appear under "Results" before the search ends. */
  async searchAssets(query: string): Promise<void> {
    await this.getField('Name or ticker').fill(query);
    await this.getText('Results').waitFor();
    await this.page.getByLabel('Searching').waitFor({state: 'detached'});
  }

  /** Fills the first empty asset field. */
  async pickAsset(name: string): Promise<void> {
    await this.page
      .getByRole('button', {name: 'Choose an asset'})
      .first()
      .click();
    await this.searchAssets(name);
    await this.page.getByRole('button', {name}).first().click();
  }

  async pickStartDate(year: string, month: string, day: string): Promise<void> {
    for (const name of [/^Start date/, year, month, day, /^Use /]) {
      await this.pressControl(name);
    }
    await this.getSheet().waitFor({state: 'detached'});
  }

  /** Launches with `parameters`, submits its form and waits for the chart. */
  async openResult(
    parameters: LinkParameters,
    options?: LaunchOptions,
  ): Promise<void> {
    await this.launch({parameters, ...options});
    await this.pressControl(
      parameters.kind === 'compare' ? 'Compare' : 'Calculate',
    );
    await this.getChart().locator('svg').waitFor();
  }

  /** Drags between two fractions of the width of `target`, and leaves the pointer down. */
  async dragAcross(
    target: Locator,
    startFraction: number,
    endFraction: number,
  ): Promise<void> {
    await target.hover();
    const {x, y, width, height} = (await target.boundingBox())!;
    const {mouse} = this.page;
    await mouse.move(x + width * startFraction, y + height / 2);
    await mouse.down();
    await mouse.move(x + width * endFraction, y + height / 2, {
      steps: DRAG_STEP_COUNT,
    });
  }

  async swipeLeft(target: Locator): Promise<void> {
    await this.dragAcross(target, 0.8, 0.2);
    await this.page.mouse.up();
  }

  async setNetwork(condition: NetworkCondition): Promise<void> {
    await this.page.evaluate(
      value => window.previewServices.network.setCondition(value),
      condition,
    );
  }

  async waitForPriceCache(): Promise<void> {
    await expect
      .poll(() =>
        this.page.evaluate(() =>
          window.previewServices.cacheStore.getAllKeys(),
        ),
      )
      .toContain('priceIndex');
  }

  /** Waits for the share sheet, and returns what it received. */
  async readSharedContent(): Promise<{png: Buffer; link: URL}> {
    const sheet = this.page.getByRole('dialog', {name: 'Share sheet'});
    const dataUrl = await sheet.getByRole('img').getAttribute('src');
    const link = await sheet.getByRole('link').getAttribute('href');
    return {
      png: Buffer.from(dataUrl!.split(',')[1], 'base64'),
      link: new URL(link!),
    };
  }
}
