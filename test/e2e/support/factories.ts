import type { Business } from './accounts';

export function createRider({ api }: Business, overrides: object = {}) {
  return api.post('/riders', {
    name: 'Mateo Ruiz',
    phone: '+598 99 555 001',
    active: true,
    ...overrides,
  });
}

export function buildDeliveryBody({ locationId }: Business, overrides: object = {}) {
  return {
    locationId,
    dropAddress: 'Bulevar España 2431, Pocitos',
    dropLat: -34.9098,
    dropLng: -56.1575,
    customerName: 'Lucía Pereira',
    customerPhone: '+598 99 555 014',
    mode: 'self',
    ...overrides,
  };
}

export function createDelivery(business: Business, overrides: object = {}) {
  return business.api.post('/deliveries', buildDeliveryBody(business, overrides));
}

/** Moves an assigned delivery through each status up to `status`. `details` go with the last. */
export async function advanceDelivery(
  { api }: Business,
  deliveryId: string,
  status: 'picked_up' | 'in_transit' | 'delivered' | 'failed',
  details: object = {},
) {
  const steps = {
    picked_up: [],
    in_transit: ['picked_up'],
    delivered: ['picked_up', 'in_transit'],
    failed: ['picked_up', 'in_transit'],
  }[status];
  for (const step of steps) {
    await api.post(`/deliveries/${deliveryId}/status`, { status: step });
  }
  return api.post(`/deliveries/${deliveryId}/status`, {
    status,
    ...(status === 'delivered' && { recipientName: 'Lucía' }),
    ...(status === 'failed' && { failReason: 'customer_unavailable' }),
    ...details,
  });
}

/** Creates a delivery that is in transit with a new rider, unless `overrides` names a `riderId`. */
export async function createDeliveryInTransit(
  business: Business,
  overrides: { riderId?: string; [field: string]: unknown } = {},
) {
  const riderId = overrides.riderId ?? (await createRider(business)).id;
  const delivery = await createDelivery(business, { ...overrides, riderId });
  return advanceDelivery(business, delivery.id, 'in_transit');
}
