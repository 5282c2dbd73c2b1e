import type {AppDriver} from '../dev/playwright/AppDriver';
import {LUMP_SUM} from '../dev/playwright/linkParameters';
import {formatAppleValue} from './support/expectedValues';
import {expect, test} from './support/fixtures';

async function deleteOnlyScenarioBySwipe(app: AppDriver) {
  await app.launch({scenarios: [{...LUMP_SUM, title: 'First bonus'}]});
  await app.openTab('Saved');
  await app.swipeLeft(app.getScenarioRows());
  await app.getText('Delete').click();
}

test('a saved scenario survives a reload', async ({app, page}) => {
  await app.openResult(LUMP_SUM);
  await app.pressControl('Save');
  await app.getControl('Saved').waitFor();
  await page.reload();
  await app.openTab('Saved');

  await expect(app.getScenarioRows()).toContainText('Apple since 2015');
  await expect(app.getScenarioRows()).toContainText(formatAppleValue());
});

test('a swipe reveals a button that deletes the scenario', async ({app}) => {
  await deleteOnlyScenarioBySwipe(app);

  await expect(app.getText('No saved scenarios yet')).toBeVisible();
});

test('Undo restores a deleted scenario', async ({app}) => {
  await deleteOnlyScenarioBySwipe(app);
  await app.pressControl('Undo');

  await expect(app.getScenarioRows()).toContainText('First bonus');
});
