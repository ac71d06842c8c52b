import { expect, pickAddress, test, type Business } from './support';
import { chooseCsvFile, sendWooCommerceOrder } from './support/orderImports';

const FILE_LINES = [
  'Friday orders',
  'Who;Phone;Address;Cash',
  'Inés Núñez;099 555 014;Colonia 1325;840,50',
  'Tomás Viera;5,99E+10;Durazno 1440;',
];

async function listDeliveries({ api }: Business) {
  return (await api.get('/deliveries')).items;
}

test('a shop connected in the app turns an order into a delivery', async ({
  page,
  business,
  openApp,
}) => {
  await openApp(business);
  await page.getByRole('button', { name: 'Connect via API' }).click();
  await page.getByRole('button', { name: 'Connect WooCommerce' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Copy secret' }).click();
  const secret = await page.evaluate(() => navigator.clipboard.readText());
  const [{ id }] = (await business.api.get('/store-connections')).items;

  await sendWooCommerceOrder({ id, secret }, 727, 'Colonia 1325');

  await expect.poll(() => listDeliveries(business)).toHaveLength(1);
  await page.getByRole('radio', { name: 'Orders' }).click();
  await expect(page.getByRole('button', { name: /WC-727.*Delivery created/ })).toBeVisible();
});

test('a pin set in the review queue is used for the next order', async ({
  page,
  business,
  openApp,
}) => {
  const store = await business.api.post('/store-connections', {
    platform: 'woocommerce',
    locationId: business.locationId,
  });
  await sendWooCommerceOrder(store, 727, 'Kiosco Inventado 5');
  await openApp(business);
  await page.getByRole('button', { name: '1 order needs attention' }).click();
  await page.getByRole('button', { name: 'Set pin for WC-727' }).click();
  await page.getByRole('button', { name: /Drop-off/ }).click();
  await pickAddress(page, 'Colonia 1325', 'drop-off');
  await page.getByRole('button', { name: 'Create delivery' }).click();
  await expect(page.getByRole('heading', { name: 'All caught up' })).toBeVisible();

  await sendWooCommerceOrder(store, 728, 'Kiosco Inventado 5');

  await expect.poll(() => listDeliveries(business)).toHaveLength(2);
});

test('a spreadsheet is imported after its columns are matched', async ({
  page,
  business,
  openApp,
}) => {
  await openApp(business);
  await page.getByRole('button', { name: 'Import orders' }).click();
  await chooseCsvFile(page, FILE_LINES);
  await page.getByRole('button', { name: 'Match columns' }).click();
  await page.getByRole('button', { name: /^Customer name/ }).click();
  await page.getByRole('radio', { name: /^Who/ }).click();
  await page.getByRole('button', { name: 'Use these columns' }).click();
  await expect(page.getByText(/Row 4, Phone: “5,99E\+10” was shortened/)).toBeVisible();

  await page.getByRole('button', { name: 'Import 2 orders' }).click();

  await expect(page.getByRole('heading', { name: '1 delivery created' })).toBeVisible();
  expect(await listDeliveries(business)).toMatchObject([
    { customerName: 'Inés Núñez', codAmount: '840.50' },
  ]);
});

test('a file that was imported before has nothing new', async ({ page, business, openApp }) => {
  const lines = ['Name,Phone,Address', 'Inés Núñez,099555014,Colonia 1325'];
  await openApp(business);
  await page.getByRole('button', { name: 'Import orders' }).click();
  await chooseCsvFile(page, lines);
  await page.getByRole('button', { name: 'Import 1 order' }).click();
  await page.getByRole('button', { name: 'Go to deliveries' }).click();

  await page.getByRole('button', { name: 'Import orders' }).click();
  await chooseCsvFile(page, lines);

  await expect(page.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});
