import type { DeliveryResponse } from '../services/api/generated/endpoints.schemas';
import { ALL_ASSIGNEES, UNASSIGNED, type DeliveryFilters } from '../store/deliveryFilters.store';
import { getAssigneeName, isScheduledForLater } from './deliveryTiming';
import { getLocalDate } from './time';

export type DeliveryListRow = DeliveryResponse | { id: string; sectionTitle: string };

export interface RiderLoad {
  riderId: string;
  name: string;
  deliveryCount: number;
}

export function matchesFilters(
  delivery: DeliveryResponse,
  { mode, source, from, to }: DeliveryFilters,
  timeZone: string,
): boolean {
  return (
    (!mode || delivery.mode === mode) &&
    (!source || delivery.source === source) &&
    (!from || getLocalDate(delivery.createdAt, timeZone) >= from) &&
    (!to || getLocalDate(delivery.createdAt, timeZone) <= to)
  );
}

export function matchesAssignee(delivery: DeliveryResponse, assignee: string): boolean {
  if (assignee === UNASSIGNED) {
    return getAssigneeName(delivery) === null;
  }
  return assignee === ALL_ASSIGNEES || delivery.riderId === assignee;
}

/** The search used while offline. It lacks the server's knowledge of country codes. */
export function matchesSearch(
  { reference, customerPhone }: DeliveryResponse,
  searchText: string,
): boolean {
  const phoneDigits = searchText.replace(/[\s()+.-]/g, '').replace(/^0+/, '');
  return (
    reference.toLowerCase().includes(searchText.replace(/^#/, '').toLowerCase()) ||
    (phoneDigits !== '' && customerPhone.replace(/\D/g, '').includes(phoneDigits))
  );
}

/** The riders who have one of `deliveries`, by name. */
export function getRiderLoads(deliveries: DeliveryResponse[]): RiderLoad[] {
  const loads = new Map<string, RiderLoad>();
  for (const { riderId, riderName } of deliveries) {
    if (riderId && riderName) {
      loads.set(riderId, {
        riderId,
        name: riderName,
        deliveryCount: (loads.get(riderId)?.deliveryCount ?? 0) + 1,
      });
    }
  }
  return [...loads.values()].sort((first, second) => first.name.localeCompare(second.name));
}

/** Keeps the order of `deliveries`, and moves those scheduled for later under their own title. */
export function buildQueueRows(deliveries: DeliveryResponse[], now: number): DeliveryListRow[] {
  const dueDeliveries = deliveries.filter(delivery => !isScheduledForLater(delivery, now));
  const laterDeliveries = deliveries.filter(delivery => isScheduledForLater(delivery, now));
  return laterDeliveries.length === 0
    ? dueDeliveries
    : [...dueDeliveries, { id: 'later', sectionTitle: 'Scheduled for later' }, ...laterDeliveries];
}

export function isDeliveryRow(row: DeliveryListRow): row is DeliveryResponse {
  return 'reference' in row;
}
