export type Permission =
  | 'account:use'
  | 'deliveries:read'
  | 'deliveries:write'
  | 'fleet:read'
  | 'fleet:write'
  | 'analytics:read'
  | 'imports:manage'
  | 'cash:manage'
  | 'delivery_audit:read'
  | 'audit:read'
  | 'developers:manage'
  | 'billing:manage'
  | 'team:manage'
  | 'business:manage';

export interface Session {
  member: { id: string; email: string; name: string; role: 'owner' | 'dispatcher' | 'viewer' };
  partner: {
    id: string;
    name: string;
    type: string;
    country: string;
    currency: string;
    timeZone: string;
    defaultMode: 'self' | 'platform' | 'hybrid';
  };
  permissions: Permission[];
  needsOnboarding: boolean;
}
