import { getButton } from '../e2e/support';
import { openMoreEntry } from '../e2e/support/interactions';
import { test } from './support';

const LISTS = [
  { name: 'locations', title: 'Locations', path: '/locations', rowText: 'Main kitchen' },
  { name: 'team', title: 'Team', path: '/members', rowText: 'Owner' },
  { name: 'audit', title: 'Audit log', path: '/audit', rowText: 'Location' },
];

for (const { name, title, path, rowText } of LISTS) {
  test(`${name} states`, async ({ page, business, openApp, network, capture }) => {
    await network.stall(path);
    await openApp(business);
    await openMoreEntry(page, title);
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await capture(`${name}-loading`);

    await network.fail(path);
    await page.reload();
    await openMoreEntry(page, title);
    await getButton(page, 'Retry').waitFor();
    await capture(`${name}-error`);

    await network.restore();
    await getButton(page, 'Retry').click();
    await page.getByText(rowText).filter({ visible: true }).first().waitFor();
    await network.setOffline(true);
    await page
      .getByText(/^Offline/)
      .filter({ visible: true })
      .waitFor();
    await capture(`${name}-offline`);
  });
}
