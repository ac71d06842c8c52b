import { openDevelopers, pressButton } from '../e2e/support/developers';
import { ReceiverHook } from '../e2e/support/webhooks';
import { API_URL, createDelivery, test } from './support';

test('keys', async ({ page, openDemo, capture, network }) => {
  await openDemo();
  await openDevelopers(page, 'API keys');
  await page.getByText('Staging shop').waitFor();
  await capture('keys');

  await pressButton(page, /Counter POS/);
  await capture('key');
  await pressButton(page, 'Revoke key');
  await capture('key-revoke');
  await pressButton(page, 'Keep key');

  await network.setOffline(true);
  await page
    .getByText(/^Offline/)
    .filter({ visible: true })
    .last()
    .waitFor();
  await capture('keys-offline');
});

test('new key', async ({ page, business, openApp, capture }) => {
  await openApp(business);
  await openDevelopers(page, 'API keys');
  await page.getByText('No API keys yet').waitFor();
  await capture('keys-empty');

  await business.api.post('/keys', {
    name: 'Warehouse management system for the northern district',
    env: 'test',
  });
  await pressButton(page, 'New API key');
  await pressButton(page, 'Create key');
  await capture('key-new');
  await page.getByLabel('Name').fill('Counter POS');
  await page.getByRole('radio', { name: 'Live' }).click();
  await pressButton(page, 'Create key');
  await page.getByText('Your new live key').waitFor();
  await capture('key-secret');
  await pressButton(page, 'Done');
  await capture('keys-limit');

  await pressButton(page, 'New API key');
  await page.getByLabel('Name').fill('Third key');
  await pressButton(page, 'Create key');
  await page.getByText('New API key').waitFor({ state: 'hidden' });
  await capture('keys-upgrade');
});

test('loading and error', async ({ page, business, openApp, capture, network }) => {
  await network.stall('/keys');
  await network.fail('/webhooks');
  await openApp(business);
  await openDevelopers(page, 'API keys');
  await capture('keys-loading');

  await openDevelopers(page, 'Webhooks');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('webhooks-error');
});

test('webhooks', async ({ page, openDemo, capture, network }) => {
  await openDemo();
  await openDevelopers(page, 'Webhooks');
  await page.getByText('/hooks/demo').waitFor();
  await capture('webhooks');

  await pressButton(page, /hooks\/demo/);
  await page
    .getByRole('button', { name: /First attempt/ })
    .first()
    .waitFor();
  await capture('webhook');
  await pressButton(page, 'More actions');
  await capture('webhook-menu');
  await pressButton(page, /Rotate signing secret/);
  await capture('webhook-rotate');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete endpoint');
  await capture('webhook-delete');
  await pressButton(page, 'Cancel');

  await network.setOffline(true);
  await page
    .getByText(/^Offline/)
    .filter({ visible: true })
    .last()
    .waitFor();
  await capture('webhook-offline');
});

test('new webhook', async ({ page, business, openApp, capture }) => {
  const hook = new ReceiverHook();
  await hook.setStatusCode(500);
  await openApp(business);
  await openDevelopers(page, 'Webhooks');
  await page.getByText('No webhooks yet').waitFor();
  await capture('webhooks-empty');

  await pressButton(page, 'New endpoint');
  await page.getByLabel('Endpoint URL').fill('http://pos.test/events');
  await pressButton(page, 'Add endpoint');
  await page.getByText(/Use an https/).waitFor();
  await capture('webhook-form');
  await page.getByLabel('Endpoint URL').fill(hook.url);
  await pressButton(page, 'Add endpoint');
  await page.getByText('Your signing secret').waitFor();
  await capture('webhook-secret');
  await pressButton(page, 'Done');
  await page.getByText('Nothing sent yet', { exact: true }).waitFor();
  await capture('webhook-new');

  await createDelivery(business);
  await page.getByText('1 event not delivered').waitFor();
  await page.getByText(/next retry/).waitFor();
  await capture('webhook-retrying');
  await pressButton(page, /next retry/);
  await capture('webhook-attempt');
  await pressButton(page, 'Redeliver');
  await pressButton(page, /not delivered/);
  await capture('webhook-replay');
});

test('disabled webhook', async ({ page, business, openApp, capture, network }) => {
  const { url } = new ReceiverHook();
  const endpoint = await business.api.post('/webhooks', { url, events: ['delivery.delivered'] });
  await network.respond(`/webhooks/${endpoint.id}`, {
    ...endpoint,
    url: 'https://integrations.warehouse-north.example.com/api/v2/dropline/events',
    active: false,
    disabledAt: endpoint.createdAt,
    replayableCount: 1000,
  });
  await openApp(business);
  await openDevelopers(page, 'Webhooks');
  await pressButton(page, /\/hooks\//);
  await page.getByText(/Turned off on/).waitFor();
  await capture('webhook-disabled');
});

test('integrations', async ({ page, openDemo, capture }) => {
  await openDemo();
  await openDevelopers(page, 'Integrations');
  await page.getByText('Point of sale').waitFor();
  await capture('integrations');

  await pressButton(page, /Point of sale/);
  await capture('guide');
  await pressButton(page, 'Back');
  await pressButton(page, /Request log/);
  await page.getByText('api_key_revoked').waitFor();
  await capture('request-log');
  await pressButton(page, /outside_hyperlocal_range/);
  await capture('request');
});

test('empty request log', async ({ page, business, openApp, capture }) => {
  await openApp(business);
  await openDevelopers(page, 'Integrations');
  await pressButton(page, /Request log/);
  await page.getByText('No requests yet').waitFor();
  await capture('request-log-empty');
});

test('API reference', async ({ page, capture }) => {
  await page.goto(`${API_URL}/docs`);
  await capture('reference');
  await page.goto(`${API_URL}/docs#error-idempotency_conflict`);
  await capture('reference-error');
});
