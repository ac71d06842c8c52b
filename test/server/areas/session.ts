import type { AuthTokens } from '../../../src/services/device.types';
import type { Permission, Session } from '../../../src/services/session.types';
import type { Routes } from '../routing';

export type Role = Session['member']['role'];

export const INITIAL_TOKENS: AuthTokens = { accessToken: 'access-1', refreshToken: 'refresh-1' };
export const REFRESHED_TOKENS: AuthTokens = { accessToken: 'access-2', refreshToken: 'refresh-2' };

const VIEWER_PERMISSIONS: Permission[] = [
  'account:use',
  'deliveries:read',
  'fleet:read',
  'analytics:read',
];
const DISPATCHER_PERMISSIONS: Permission[] = [
  ...VIEWER_PERMISSIONS,
  'deliveries:write',
  'fleet:write',
  'imports:manage',
  'cash:manage',
  'delivery_audit:read',
];
const ROLE_PERMISSIONS: Record<Role, Permission[]> = {
  viewer: VIEWER_PERMISSIONS,
  dispatcher: DISPATCHER_PERMISSIONS,
  owner: [
    ...DISPATCHER_PERMISSIONS,
    'audit:read',
    'developers:manage',
    'billing:manage',
    'team:manage',
    'business:manage',
  ],
};

export function createSession(role: Role = 'owner'): Session {
  return {
    member: { id: `member-${role}`, email: `${role}@example.com`, name: 'Ana Costa', role },
    partner: {
      id: 'partner-1',
      name: 'Cocina Rambla',
      type: 'restaurant',
      country: 'UY',
      currency: 'UYU',
      timeZone: 'America/Montevideo',
      defaultMode: 'self',
      autoAssignRiders: false,
      autoHandoffMinutes: null,
      requiresDeliveryPin: false,
      planId: 'free',
      createdAt: '2027-01-04T12:00:00Z',
    },
    permissions: ROLE_PERMISSIONS[role],
    needsOnboarding: false,
  };
}

export class SessionArea {
  current = createSession();

  readonly routes: Routes = {
    'GET /health': () => ({ status: 'ok' }),
    'GET /session': () => this.current,
    'POST /auth/refresh': () => REFRESHED_TOKENS,
    'POST /auth/logout': () => undefined,
  };
}
