import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { createHmac } from 'node:crypto';

import { formatShortDateTime, MINUTE_MS } from '../../src/utils/time';
import {
  ApiClient,
  buildDeliveryBody,
  createDelivery,
  createDeliveryInTransit,
  expect,
  test,
} from './support';
import { openDevelopers, pressButton } from './support/developers';
import { ReceiverHook } from './support/webhooks';

function readClipboard(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}

async function openEndpoint(page: Page): Promise<void> {
  await openDevelopers(page, 'Webhooks');
  await pressButton(page, /\/hooks\//);
}

test('acceptance check 5: a live key’s secret is shown once, and then only its prefix', async ({
  page,
  business,
  openApp,
}) => {
  await openApp(business);
  await openDevelopers(page, 'API keys');
  await pressButton(page, 'New API key');
  await page.getByLabel('Name').fill('Counter POS');
  await page.getByRole('radio', { name: 'Live' }).click();
  await pressButton(page, 'Create key');
  await pressButton(page, 'Copy key');
  const secret = await readClipboard(page);
  await expect(page.getByText(secret)).toBeVisible();
  await pressButton(page, 'Done');

  await page.reload();
  await openDevelopers(page, 'API keys');

  await expect(page.getByText(`${secret.slice(0, 16)}••••••••`)).toBeVisible();
  expect(secret).toMatch(/^dl_live_\w{40}$/);
  expect(await page.content()).not.toContain(secret);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(secret);
});

test('acceptance check 6: a revoked key gets 401, and the request is logged', async ({
  page,
  business,
  openApp,
}) => {
  const key = await business.api.post('/keys', { name: 'Counter POS', env: 'live' });
  await openApp(business);
  await openDevelopers(page, 'API keys');
  await pressButton(page, /Counter POS/);
  await pressButton(page, 'Revoke key');
  await page.getByText('Revoke Counter POS?').waitFor();
  await pressButton(page, 'Revoke key');
  await page.getByText('Revoked', { exact: true }).waitFor();

  const client = new ApiClient(key.secret);
  const response = await client.send('POST', '/deliveries', buildDeliveryBody(business));

  expect(response.status).toBe(401);
  await page.getByRole('radio', { name: 'Integrations' }).click();
  await pressButton(page, /Request log/);
  await expect(page.getByRole('button', { name: /POST \/deliveries/ })).toHaveText(
    new RegExp(`dl_live_${key.prefix}.*api_key_revoked.*401`),
  );
});

test('acceptance check 7: a 500 is listed as failed, with the next retry a minute later', async ({
  page,
  business,
  openApp,
}) => {
  const hook = new ReceiverHook();
  await hook.setStatusCode(500);
  const endpoint = await business.api.post('/webhooks', {
    url: hook.url,
    events: ['delivery.delivered'],
  });
  const delivery = await createDeliveryInTransit(business);
  await openApp(business);
  await openEndpoint(page);

  await business.api.post(`/deliveries/${delivery.id}/status`, {
    status: 'delivered',
    recipientName: 'Lucía',
  });

  const attemptCard = page.getByRole('button', { name: /delivery\.delivered/ });
  await expect(attemptCard).toContainText('500');
  const [attempt] = (await business.api.get(`/webhooks/${endpoint.id}/attempts`)).items;
  const { timeZone } = (await business.api.get('/session')).partner;
  const retryTime = formatShortDateTime(Date.parse(attempt.at) + MINUTE_MS, timeZone);
  await expect(attemptCard).toContainText(`Failed · next retry ${retryTime}`);
  expect(Date.parse(attempt.nextRetryAt) - Date.parse(attempt.at)).toBe(MINUTE_MS);
});

test('a new endpoint receives a test event that its secret signs', async ({
  page,
  business,
  openApp,
}) => {
  const hook = new ReceiverHook();
  await openApp(business);
  await openDevelopers(page, 'Webhooks');
  await pressButton(page, 'New endpoint');
  await page.getByLabel('Endpoint URL').fill(hook.url);
  await pressButton(page, 'Add endpoint');
  await pressButton(page, 'Copy secret');
  const secret = await readClipboard(page);
  await pressButton(page, 'Done');

  await pressButton(page, 'Send test event');

  await expect(page.getByRole('button', { name: /webhook\.test/ })).toContainText('200');
  const [{ headers, body }] = await hook.listRequests();
  const signature = createHmac('sha256', secret).update(body).digest('hex');
  expect(headers['dropline-signature']).toBe(`sha256=${signature}`);
});

test('an event that an endpoint missed while it was off can be replayed', async ({
  page,
  business,
  openApp,
}) => {
  const { url } = new ReceiverHook();
  await business.api.post('/webhooks', { url, events: ['delivery.created'], active: false });
  await createDelivery(business);
  await openApp(business);
  await openEndpoint(page);

  await page.getByRole('switch', { name: 'Send events' }).click();
  await pressButton(page, /1 event not delivered/);
  await pressButton(page, 'Replay events');

  await expect(page.getByRole('button', { name: /delivery\.created/ })).toContainText('200');
});

test('the copied POS sample creates a delivery', async ({ page, business, openApp }) => {
  const key = await business.api.post('/keys', { name: 'Counter POS', env: 'live' });
  await openApp(business);
  await openDevelopers(page, 'Integrations');
  await pressButton(page, /Point of sale/);
  await pressButton(page, 'Copy sample');

  execFileSync('sh', ['-c', await readClipboard(page)], {
    env: { PATH: process.env.PATH, DROPLINE_API_KEY: key.secret },
    stdio: 'ignore',
  });

  expect((await business.api.get('/deliveries?reference=POS-1001')).items).toHaveLength(1);
});
