import {format} from 'date-fns';
import {FIVE_ASSETS, LUMP_SUM} from '../dev/playwright/questions';
import {
  installRenderCounters,
  takeRenderCounts,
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

for (const question of [LUMP_SUM, FIVE_ASSETS]) {
  test(`a scrub of a ${question.kind} chart causes no React commit and no path change`, async ({
    app,
    page,
  }) => {
    await installRenderCounters(page);
    await app.openResult(question);
    await app.getText('Same money in the S&P 500').waitFor();
    const launchCounts = await takeRenderCounts(page);
    await waitForRenderIdle(page);

    await app.dragAcross(app.getChart(), 0.9, 0);
    await expect(page.getByTestId('chart-date')).toHaveValue(/^Jan 2, /);

    expect(await takeRenderCounts(page)).toEqual({
      commitCount: 0,
      pathWriteCount: 0,
    });
    // Shows that both counters are connected.
    expect(Object.values(launchCounts)).not.toContain(0);
  });
}
