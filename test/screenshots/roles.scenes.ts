import { getButton } from '../e2e/support';
import { openMoreEntry, pressRow } from '../e2e/support/interactions';
import { test } from './support';

test('viewer', async ({ page, openDemo, capture }) => {
  await openDemo('viewer');
  await page
    .getByRole('button', { name: /, In transit, / })
    .first()
    .click();
  await page.getByRole('list', { name: 'Timeline' }).waitFor();
  await capture('viewer-delivery');

  await getButton(page, 'Back').click();
  await openMoreEntry(page, 'Settings');
  await capture('viewer-settings');
});

test('dispatcher', async ({ page, openDemo, capture }) => {
  await openDemo('dispatcher');
  await page.getByRole('tab', { name: 'More' }).click();
  await capture('dispatcher-more');

  await pressRow(page, 'Settings');
  await capture('dispatcher-settings');
});
