import type { Page } from '@playwright/test';

import {
  createDelivery,
  createDeliveryInTransit,
  createRider,
  expect,
  getButton,
  getDeliveryCard,
  longPressDelivery,
  test,
  type Business,
} from './support';

const DELIVERY_COUNT = 3;

/** Counts every press that reaches the page from now on, including long presses. */
async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}

async function createDeliveries(business: Business, overrides: object = {}): Promise<string[]> {
  const references = [];
  for (let index = 0; index < DELIVERY_COUNT; index++) {
    references.push((await createDelivery(business, overrides)).reference);
  }
  return references;
}

async function selectDeliveries(page: Page, [firstReference, ...otherReferences]: string[]) {
  await longPressDelivery(page, firstReference);
  for (const reference of otherReferences) {
    await getDeliveryCard(page, reference).click();
  }
}

async function listStatuses({ api }: Business): Promise<string[]> {
  const { items } = await api.get('/deliveries');
  return items.map(({ status }: { status: string }) => status);
}

test('assigning a rider takes 2 taps', async ({ page, business, openApp }) => {
  const rider = await createRider(business);
  const delivery = await createDelivery(business);
  await openApp(business);
  const getTapCount = await startTapCounter(page);

  await getButton(page, `Assign rider, #${delivery.reference}`).click();
  await page.getByRole('button', { name: rider.name }).click();

  await expect.poll(() => listStatuses(business)).toEqual(['assigned']);
  expect(await getTapCount()).toBe(2);
});

test('assigning N deliveries takes N + 2 taps', async ({ page, business, openApp }) => {
  const rider = await createRider(business);
  const references = await createDeliveries(business);
  await openApp(business);
  const getTapCount = await startTapCounter(page);

  await selectDeliveries(page, references);
  await getButton(page, 'Assign').click();
  await page.getByRole('button', { name: rider.name }).click();

  await expect.poll(() => listStatuses(business)).toEqual(Array(DELIVERY_COUNT).fill('assigned'));
  expect(await getTapCount()).toBe(DELIVERY_COUNT + 2);
});

test('sending N assigned deliveries out takes N + 1 taps', async ({ page, business, openApp }) => {
  const references = await createDeliveries(business, {
    riderId: (await createRider(business)).id,
  });
  await openApp(business);
  const getTapCount = await startTapCounter(page);

  await selectDeliveries(page, references);
  await getButton(page, 'Send out').click();

  await expect.poll(() => listStatuses(business)).toEqual(Array(DELIVERY_COUNT).fill('in_transit'));
  expect(await getTapCount()).toBe(DELIVERY_COUNT + 1);
});

test('completing with cash and the recipient prefilled takes 2 taps', async ({
  page,
  business,
  openApp,
}) => {
  const delivery = await createDeliveryInTransit(business, { codAmount: '19.99' });
  await openApp(business);
  const getTapCount = await startTapCounter(page);

  await getButton(page, `Mark delivered, #${delivery.reference}`).click();
  await getButton(page, 'Confirm delivery').click();

  await expect
    .poll(() => business.api.get(`/deliveries/${delivery.id}`))
    .toMatchObject({
      status: 'delivered',
      codCollected: '19.99',
      recipientName: delivery.customerName,
    });
  expect(await getTapCount()).toBe(2);
});

test('sharing the tracking link takes 2 taps', async ({ page, business, openApp }) => {
  const delivery = await createDelivery(business);
  await openApp(business);
  const getTapCount = await startTapCounter(page);

  await getDeliveryCard(page, delivery.reference).click();
  await getButton(page, 'Share tracking link').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(delivery.trackingUrl);
  expect(await getTapCount()).toBe(2);
});
