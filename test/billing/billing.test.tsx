import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ApiError } from '../../src/services/api/apiError';
import type { SubscriptionResponse } from '../../src/services/api/generated/endpoints.schemas';
import { useUpgradePromptStore } from '../../src/store/upgradePrompt.store';
import { buildInvoice } from '../server/areas/billing';
import { goOffline, renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function openBilling(overrides: Partial<SubscriptionResponse> = {}) {
  const { user, services } = await renderApp({ role: 'owner', tab: 'More' });
  Object.assign(services.billing.subscription, overrides);
  const press = async (name: string | RegExp) =>
    user.press(await screen.findByRole('button', { name }));
  await press(/^Billing/);
  await screen.findByText('Current plan');
  return { billing: services.billing, press };
}

function openUpgradePrompt(code: string) {
  act(() => useUpgradePromptStore.getState().openPrompt(new ApiError(402, { code })));
}

describe('Billing', () => {
  test('shows the usage of each limit', async () => {
    await openBilling();

    for (const name of ['Deliveries: 412 of 2,000', 'API keys: 2 of 10', 'Webhooks: 1 of 5']) {
      expect(screen.getByRole('progressbar', { name })).toBeOnTheScreen();
    }
  });

  test('an invoice opens by a newly issued link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    server.areas.billing.invoices = [buildInvoice()];
    const { press } = await openBilling();
    await screen.findByText('DL-0214');
    server.areas.billing.invoices = [buildInvoice({ hostedUrl: 'https://dropline.test/new' })];

    await press(/^Invoice DL-0214/);

    await waitFor(() => expect(openUrl).toHaveBeenCalledWith('https://dropline.test/new'));
  });

  test('an overdue invoice is marked as such', async () => {
    server.areas.billing.invoices = [buildInvoice({ isOverdue: true })];
    await openBilling();

    expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  });

  test('a past-due account leads to the payment instructions', async () => {
    const { billing, press } = await openBilling({ status: 'past_due' });

    await press(/Payment overdue/);

    await waitFor(() => expect(billing.manageMethodCallCount).toBe(1));
  });

  test('fees invoiced early appear in the list', async () => {
    const { press } = await openBilling({ uninvoicedDeliveryCount: 3, uninvoicedFees: '420.00' });

    await press(/Fees not yet invoiced/);
    await press('Invoice now');

    expect(await screen.findByText('DL-0300')).toBeOnTheScreen();
  });

  test('the plan cannot be changed offline', async () => {
    await openBilling();

    goOffline();

    expect(screen.getByRole('button', { name: 'Change plan' })).toBeDisabled();
  });
});

describe('Plans', () => {
  test('an upgrade shows the new limits', async () => {
    const { press } = await openBilling();

    await press('Change plan');
    await press('Upgrade to Scale');
    await press('Upgrade now');

    expect(await screen.findByText('412 of 20,000')).toBeOnTheScreen();
  });

  test('a downgrade names the day that it applies', async () => {
    const { press } = await openBilling();

    await press('Change plan');
    await press('Downgrade to Free');
    await press(/^Downgrade on 4 Apr/);

    expect(await screen.findByText(/^Moving to Free on 4 Apr/)).toBeOnTheScreen();
  });

  test('a failed change is explained in its sheet', async () => {
    const { billing, press } = await openBilling();
    await press('Change plan');
    await press('Upgrade to Scale');
    billing.failReplies(new ApiError(409, { code: 'subscription_past_due' }));

    await press('Upgrade now');

    expect(await screen.findByText(/Pay your overdue invoice first/)).toBeOnTheScreen();
  });

  test('a slow change cannot be submitted twice', async () => {
    const { billing, press } = await openBilling();
    const changePlan = jest.spyOn(billing, 'changePlan');
    await press('Change plan');
    await press('Upgrade to Scale');
    const releaseReplies = billing.delayReplies();

    await press('Upgrade now');
    await press('Upgrade now');
    releaseReplies();

    await screen.findByText('412 of 20,000');
    expect(changePlan).toHaveBeenCalledTimes(1);
  });
});

describe('the upgrade prompt', () => {
  test('leads an owner to the plans', async () => {
    const { user } = await renderApp({ role: 'owner', tab: 'More' });
    openUpgradePrompt('api_key_limit_reached');
    expect(screen.getByText('API key limit reached')).toBeOnTheScreen();

    await user.press(screen.getByRole('button', { name: 'Upgrade plan' }));

    expect(await screen.findByRole('button', { name: 'Upgrade to Scale' })).toBeOnTheScreen();
  });

  test('tells a dispatcher to ask the owner', async () => {
    await renderApp({ role: 'dispatcher', tab: 'More' });

    openUpgradePrompt('delivery_limit_reached');

    expect(screen.getByText(/Ask the owner to upgrade/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upgrade plan' })).toBeNull();
  });
});
