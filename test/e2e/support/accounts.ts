import { randomUUID } from 'node:crypto';

import type { AuthTokens } from '../../../src/services/device.types';
import { ApiClient, readEmailedCode } from './api';

export const PASSWORD = 'correct-horse-battery';

export interface Account {
  email: string;
  tokens: AuthTokens;
  api: ApiClient;
}

export interface Business extends Account {
  locationId: string;
}

function createAccount(email: string, { accessToken, refreshToken }: AuthTokens): Account {
  return { email, tokens: { accessToken, refreshToken }, api: new ApiClient(accessToken) };
}

export function createEmailAddress(): string {
  return `member-${randomUUID().slice(0, 8)}@example.com`;
}

export async function signIn(email: string, password: string): Promise<Account> {
  return createAccount(email, await new ApiClient().post('/auth/login', { email, password }));
}

/** Signs up and verifies an owner. The business has no location, so the app shows onboarding. */
export async function signUpOwner(overrides: object = {}): Promise<Account> {
  const email = createEmailAddress();
  const api = new ApiClient();
  await api.post('/auth/signup', {
    email,
    password: PASSWORD,
    businessName: 'Test Kitchen',
    businessType: 'restaurant',
    country: 'UY',
    currency: 'UYU',
    timeZone: 'America/Montevideo',
    ...overrides,
  });
  const code = await readEmailedCode(email);
  return createAccount(email, await api.post('/auth/verify-email', { email, code }));
}

/** Creates a business on the Free plan, with one location in Montevideo and no other data. */
export async function createBusiness(overrides: object = {}): Promise<Business> {
  const owner = await signUpOwner(overrides);
  const location = await owner.api.post('/locations', {
    label: 'Main kitchen',
    address: 'Pablo de María 1015, Parque Rodó',
    lat: -34.9105,
    lng: -56.1685,
    contactPhone: '+598 2400 0000',
  });
  return { ...owner, locationId: location.id };
}

/** Invites a staff member to `business` and accepts the invitation. */
export async function createMember(
  business: Business,
  role: 'dispatcher' | 'viewer',
): Promise<Account> {
  const email = createEmailAddress();
  await business.api.post('/members', { email, role });
  const code = await readEmailedCode(email);
  const invitation = { email, code, name: 'Sofía Méndez', password: PASSWORD };
  return createAccount(email, await new ApiClient().post('/auth/accept-invitation', invitation));
}
