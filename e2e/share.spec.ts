import type {AppDriver} from '../dev/playwright/AppDriver';
import {LUMP_SUM} from '../dev/playwright/linkParameters';
import {expect, SERVER_URL, test} from './support/fixtures';

// Not the form's default amount, so that a recipient can have it only from the link.
const LINK_PARAMETERS = {...LUMP_SUM, amount: 2500};

async function shareResult(app: AppDriver) {
  await app.pressControl('Share');
  await app.getText('Hide amount').waitFor();
  await app.pressControl('Share');
  return app.readSharedContent();
}

test.beforeEach(({app}) => app.openResult(LINK_PARAMETERS));

test('Share gives a 1080 × 1350 PNG that is not blank', async ({app, page}) => {
  const {png} = await shareResult(app);
  const {colorCount, ...size} = await page
    .getByRole('img', {name: 'Shared image'})
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const {naturalWidth: width, naturalHeight: height} = image;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const {buffer} = context.getImageData(0, 0, width, height).data;
      return {width, height, colorCount: new Set(new Uint32Array(buffer)).size};
    });

  expect(png.toString('latin1', 0, 4)).toBe('\x89PNG');
  expect(size).toEqual({width: 1080, height: 1350});
  // The background gradient alone has far fewer colours than anti-aliased text and lines.
  expect(colorCount).toBeGreaterThan(500);
});

test('the shared link carries attribution', async ({app}) => {
  const {link} = await shareResult(app);

  expect(Object.fromEntries(link.searchParams)).toMatchObject({
    src: 'share',
    medium: 'card',
  });
});

test('the shared link gives the same result in a fresh profile', async ({
  app,
  recipientApp,
}) => {
  const expectedValue = await app.getCurrentValue().innerText();
  const {link} = await shareResult(app);

  await recipientApp.launch({path: link.href, userEntries: {}});
  await recipientApp.pressControl('Continue');
  await recipientApp.pressControl('Calculate');

  await expect(recipientApp.getCurrentValue()).toHaveText(expectedValue);
});

test("the server's landing page shows the shared link's question", async ({
  app,
  page,
}) => {
  const {link} = await shareResult(app);
  await page.goto(SERVER_URL + link.pathname + link.search);

  await expect(page.getByRole('heading', {level: 1})).toHaveText(
    'What if I had invested $2,500 in Apple (AAPL) on Jan 2, 2015?',
  );
});
