import type { Locator, Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { SERVER_ROOT } from '../../../dev/settings';
import type { Business } from './accounts';
import { ApiClient } from './api';
import { createRider } from './factories';

/** Far from Montevideo, so that a test's courier gets no other test's jobs. */
export const REMOTE_PICKUP = { lat: -34.4716, lng: -57.8443 };

async function runCouriersCommand(...args: string[]): Promise<string> {
  const command = ['run', 'python', '-m', 'dev.cli', 'couriers', ...args];
  return (await promisify(execFile)('poetry', command, { cwd: SERVER_ROOT })).stdout;
}

/** Adds a platform courier with the operator's CLI. */
export async function addCourier(name: string) {
  const output = await runCouriersCommand('add', name, '+598 99 000 300');
  const [, url, token] = output.match(/Portal link: (.+#(.+))/)!;
  return { url, api: new ApiClient(token) };
}

/** Creates a rider with a portal link. `api` calls the portal's routes as that rider. */
export async function createPortalRider(business: Business, overrides: object = {}) {
  const { id } = await createRider(business, overrides);
  const { url, token } = await business.api.post(`/riders/${id}/portal-link`);
  return { id: id as string, url: url as string, api: new ApiClient(token) };
}

export async function setDevicePosition(page: Page, { lat, lng }: { lat: number; lng: number }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
}

export function getStopButton(portal: Page, name: string): Locator {
  return portal.getByRole('article').getByRole('button', { name }).first();
}
