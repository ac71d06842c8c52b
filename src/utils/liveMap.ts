import type {
  CourierPosition,
  DeliveryResponse,
  RiderResponse,
} from '../services/api/generated/endpoints.schemas';
import type { DeliveryFeed } from '../services/query/deliveryFeed';
import type { Coordinates } from '../services/map.types';
import { getAssigneeName, isScheduledForLater } from './deliveryTiming';
import { formatRelativeTime, getEpochMs, MINUTE_MS } from './time';

const MAX_RECENT_POSITION_AGE_MS = 2 * MINUTE_MS;

/** An own rider who is on shift or has stops, or a platform courier with one of our deliveries. */
export interface Assignee {
  id: string;
  name: string;
  isCourier: boolean;
  phone: string | null;
  position: Pick<CourierPosition, 'lat' | 'lng' | 'seenAt'> | undefined;
  deliveries: DeliveryResponse[];
}

/** The API gives a partner no id for a courier, so the name stands in. */
export function getAssigneeId({ riderId, courierName }: DeliveryResponse): string | null {
  return riderId ?? (courierName && `courier:${courierName}`);
}

function getRiderPosition({ lastLat, lastLng, lastSeenAt }: RiderResponse): Assignee['position'] {
  return lastLat !== null && lastLng !== null && lastSeenAt !== null
    ? { lat: lastLat, lng: lastLng, seenAt: lastSeenAt }
    : undefined;
}

/** Sorted by name, those without a position last. */
export function listAssignees(
  deliveries: DeliveryResponse[],
  positions: DeliveryFeed['positions'],
  riders: RiderResponse[],
): Assignee[] {
  const assignees = new Map<string, Assignee>();
  for (const rider of riders.filter(({ onShift }) => onShift)) {
    const { id, name, phone } = rider;
    const position = getRiderPosition(rider);
    assignees.set(id, { id, name, isCourier: false, phone, position, deliveries: [] });
  }
  for (const delivery of deliveries) {
    const id = getAssigneeId(delivery);
    const name = getAssigneeName(delivery);
    if (id && name) {
      const listed = assignees.get(id);
      assignees.set(id, {
        id,
        name,
        isCourier: delivery.riderId === null,
        phone: riders.find(rider => rider.id === id)?.phone ?? null,
        position: positions[delivery.id] ?? listed?.position,
        deliveries: [...(listed?.deliveries ?? []), delivery],
      });
    }
  }
  return [...assignees.values()].sort(
    (first, second) =>
      Number(!first.position) - Number(!second.position) || first.name.localeCompare(second.name),
  );
}

export function needsAssignee(delivery: DeliveryResponse, now: number): boolean {
  return getAssigneeName(delivery) === null && !isScheduledForLater(delivery, now);
}

export function hasRecentPosition({ position }: Assignee, now: number): boolean {
  return !!position && now - getEpochMs(position.seenAt) < MAX_RECENT_POSITION_AGE_MS;
}

export function describePositionAge({ position }: Assignee, now: number): string {
  return position ? `seen ${formatRelativeTime(position.seenAt, now)}` : 'no location yet';
}

export function getDropOff({ dropLat, dropLng }: DeliveryResponse): Coordinates {
  return { lat: dropLat, lng: dropLng };
}

function getPickup({ pickupLat, pickupLng }: DeliveryResponse): Coordinates {
  return { lat: pickupLat, lng: pickupLng };
}

/** Returns what is left of a trip: the parcels in hand first, then those still to pick up. */
export function getRemainingRoute(
  deliveries: DeliveryResponse[],
  position: Coordinates | undefined,
): Coordinates[] {
  const carried = deliveries.filter(({ pickedUpAt }) => pickedUpAt !== null);
  const waiting = deliveries.filter(({ pickedUpAt }) => pickedUpAt === null);
  return [
    ...(position ? [{ lat: position.lat, lng: position.lng }] : carried.map(getPickup)),
    ...carried.map(getDropOff),
    ...waiting.map(getPickup),
    ...waiting.map(getDropOff),
  ];
}
