/**
 * Writes build/screenshots/<size>/<screen>-<state>.png. A test's title is that path, so
 * `npm run screenshots -- -g 320x568/` runs one size, and `-g /saved-` one screen.
 */
import {mkdir, writeFile} from 'node:fs/promises';
import {PHONE_INSETS} from '../../dev/playwright/openPreview';
import {
  buildSharePath,
  DCA,
  FIVE_ASSETS,
  LUMP_SUM,
} from '../../dev/playwright/linkParameters';
import {ALL_STATES, MAIN_STATES} from '../states';
import {SHARE_CARD_STATES} from '../states/resultStates';
import {enterState} from '../states/screenState';
import {expect, SERVER_URL, test} from '../support/fixtures';
import {emulateKeyboard, emulateTextSizing} from './phoneEmulation';

const OUTPUT_DIRECTORY = 'build/screenshots';

const PHONES = [
  {width: 390, height: 844, insets: PHONE_INSETS, keyboardHeight: 291},
  {width: 320, height: 568, insets: {top: 20, bottom: 0}, keyboardHeight: 216},
  {width: 430, height: 932, insets: {top: 59, bottom: 34}, keyboardHeight: 301},
];

const SCREENSHOT_SETS = [
  ...PHONES.map(phone => ({
    ...phone,
    suffix: '',
    fontScale: 1,
    states: ALL_STATES,
  })),
  {...PHONES[0], suffix: '-large-text', fontScale: 2, states: MAIN_STATES},
];

const SERVER_PATHS = {
  'landing-lump': buildSharePath(LUMP_SUM),
  'landing-dca': buildSharePath(DCA),
  'landing-comparison': buildSharePath(FIVE_ASSETS),
  'landing-amount-hidden': buildSharePath({...LUMP_SUM, amount: undefined}),
  'landing-broken-link': buildSharePath({kind: 'lump'}),
  'landing-privacy-policy': '/privacy',
};

for (const {
  width,
  height,
  insets,
  keyboardHeight,
  suffix,
  fontScale,
  states,
} of SCREENSHOT_SETS) {
  for (const [name, state] of Object.entries(states)) {
    test(`${width}x${height}${suffix}/${name}`, async ({app, page}, {
      title,
    }) => {
      await page.setViewportSize({width, height});
      await enterState(app, {...state, insets});
      await emulateTextSizing(page, fontScale);
      if (state.isKeyboardOpen) {
        await emulateKeyboard(page, keyboardHeight);
      }
      const stateText = app.getText(state.expectedText).last();
      await stateText.scrollIntoViewIfNeeded();
      await page.screenshot({path: `${OUTPUT_DIRECTORY}/${title}.png`});
      await expect(stateText).toBeInViewport();
    });
  }
}

for (const {width, height} of PHONES) {
  for (const [name, path] of Object.entries(SERVER_PATHS)) {
    test(`${width}x${height}/${name}`, async ({page}, {title}) => {
      await page.setViewportSize({width, height});
      await page.goto(SERVER_URL + path);
      await expect(page.getByRole('heading', {level: 1})).toBeVisible();
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${title}.png`,
        fullPage: true,
      });
    });
  }
}

// The picture that the share sheet receives has the same size on every phone.
for (const [name, state] of Object.entries(SHARE_CARD_STATES)) {
  test(`1080x1350/${name}`, async ({app}, {title}) => {
    await enterState(app, state);
    await app.pressControl(/^(Share|Compartir)$/);
    const {png} = await app.readSharedContent();
    await mkdir(`${OUTPUT_DIRECTORY}/1080x1350`, {recursive: true});
    await writeFile(`${OUTPUT_DIRECTORY}/${title}.png`, png);
  });
}
