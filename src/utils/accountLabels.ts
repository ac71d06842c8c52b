import type { BusinessType, Role } from '../services/api/generated/endpoints.schemas';

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  dispatcher: 'Dispatcher',
  viewer: 'Viewer',
};

export const BUSINESS_TYPE_LABELS: Record<BusinessType, string> = {
  restaurant: 'Restaurant',
  supermarket: 'Supermarket',
  pharmacy: 'Pharmacy',
  campus: 'Campus store',
  ecommerce: 'Online store',
  enterprise: 'Enterprise',
};
