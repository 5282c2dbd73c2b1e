import {expect, test} from './support/fixtures';
import {formatAppleValue} from './support/expectedValues';

test('a fresh install calculates $1,000 in a stock since 2015-01-02', async ({
  app,
  page,
}) => {
  await app.launch({userEntries: {}});
  await app.pressControl('Continue');
  await app.pickAsset('Apple');
  await app.pickStartDate('2015', 'January', '2');
  await app.getField('Amount').fill('1000');
  await app.pressControl('Calculate');

  await expect(page.getByLabel('Invested: $1,000.00')).toBeVisible();
  await expect(app.getCurrentValue()).toHaveText(formatAppleValue());
  await expect(page.getByLabel(/^Dividends paid: \$[1-9]/)).toBeVisible();
});

test('buying Pro resumes the switch to DCA', async ({app}) => {
  await app.launch();
  await app.pressControl('DCA, needs Pro');
  await app.pressControl('Buy for $4.99');
  await app.pressControl('Continue');

  await expect(app.getControl('DCA')).toBeChecked();
  await expect(app.getField('Amount per purchase')).toBeVisible();
});

test('a comparison ranks its assets by current value', async ({app, page}) => {
  await app.launch();
  await app.openTab('Compare');
  await app.pickAsset('Coca-Cola');
  await app.pickAsset('Apple');
  await app.pickStartDate('2015', 'January', '2');
  await app.pressControl('Compare');

  await expect(app.getText('Apple came out ahead')).toBeVisible();
  await expect(page.getByTestId('ranking-row')).toContainText([
    formatAppleValue(),
    'Coca-Cola',
  ]);
});
