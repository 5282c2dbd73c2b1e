import {format} from 'date-fns';
import {FIVE_ASSETS, LUMP_SUM} from '../dev/playwright/linkParameters';
import {
  installRenderCounters,
  readAndResetRenderCounts,
  waitForRenderIdle,
} from '../dev/playwright/renderCounts';
import {formatAppleValue} from './support/expectedValues';
import {expect, test} from './support/fixtures';

test('a scrub shows the date under the pointer and the value on that date', async ({
  app,
  page,
}) => {
  await app.openResult(LUMP_SUM);
  await app.dragAcross(app.getChart(), 0.8, 0.3);

  await expect(async () => {
    const date = format(
      await page.getByTestId('chart-date').inputValue(),
      'yyyy-MM-dd',
    );
    expect(date).toMatch(/^2018-/);
    expect(await page.getByTestId('chart-value').inputValue()).toBe(
      formatAppleValue(date),
    );
  }).toPass();
});

test('the end of a scrub restores the latest value', async ({app, page}) => {
  await app.openResult(LUMP_SUM);
  await app.dragAcross(app.getChart(), 0.5, 0);
  await expect(page.getByTestId('chart-value')).toHaveValue('$1,000.00');
  await page.mouse.up();

  await expect(page.getByTestId('chart-value')).toHaveValue(formatAppleValue());
});

test('the render counters record the first render of a chart', async ({
  app,
  page,
}) => {
  await installRenderCounters(page);
  await app.openResult(LUMP_SUM);

  expect(Object.values(await readAndResetRenderCounts(page))).not.toContain(0);
});

for (const parameters of [LUMP_SUM, FIVE_ASSETS]) {
  test(`a scrub of a ${parameters.kind} chart causes no React commit and no path change`, async ({
    app,
    page,
  }) => {
    await installRenderCounters(page);
    await app.openResult(parameters, {isPro: true});
    await app.getText('Same money in the S&P 500').waitFor();
    await waitForRenderIdle(page);

    await app.dragAcross(app.getChart(), 0.9, 0);
    await expect(page.getByTestId('chart-date')).toHaveValue(/^Jan 2, /);

    expect(await readAndResetRenderCounts(page)).toEqual({
      commitCount: 0,
      pathWriteCount: 0,
    });
  });
}
