import { getEpochMs } from '../../utils/time';
import { listDeliveries } from '../api/generated/endpoints';
import type {
  CourierPosition,
  DeliveryPage,
  DeliveryResponse,
  ListDeliveriesParams,
} from '../api/generated/endpoints.schemas';

const PAGE_SIZE = 200;
export const MAX_FEED_PAGE_COUNT = 4;

/** The active deliveries, kept current by `updatedSince` polls. */
export interface DeliveryFeed {
  /**
   * Keyed by id, so that TanStack's structural sharing keeps each unchanged object when others come
   * and go. A finished delivery stays until the next load, so that a late response cannot revive it.
   */
  deliveries: Record<string, DeliveryResponse>;
  /** Keyed by delivery id. */
  positions: Record<string, CourierPosition>;
  /** Echoed as a string, because a Date would drop its microseconds. */
  syncedAt: string;
  loadedAt: number;
  /** True when more deliveries are active than the feed holds. It has the earliest due. */
  isTruncated: boolean;
}

export interface FeedChanges extends Pick<DeliveryFeed, 'positions' | 'syncedAt'> {
  changedDeliveries: DeliveryResponse[];
}

async function fetchPages(params: ListDeliveriesParams) {
  const firstPage = await listDeliveries({ ...params, limit: PAGE_SIZE });
  const pages: DeliveryPage[] = [firstPage];
  let lastPage = firstPage;
  while (lastPage.nextCursor && pages.length < MAX_FEED_PAGE_COUNT) {
    lastPage = await listDeliveries({ ...params, limit: PAGE_SIZE, cursor: lastPage.nextCursor });
    pages.push(lastPage);
  }
  return { firstPage, lastPage, items: pages.flatMap(page => page.items) };
}

function indexPositions(positions: CourierPosition[]): DeliveryFeed['positions'] {
  return Object.fromEntries(positions.map(position => [position.deliveryId, position]));
}

export async function fetchFeed(isTest: boolean): Promise<DeliveryFeed> {
  const { firstPage, lastPage, items } = await fetchPages({ statusGroup: 'active', isTest });
  return {
    deliveries: Object.fromEntries(items.map(delivery => [delivery.id, delivery])),
    positions: indexPositions(items.flatMap(delivery => delivery.courierPosition ?? [])),
    // The first page's value makes the next poll cover whatever changed between the pages.
    syncedAt: firstPage.syncedAt,
    loadedAt: Date.now(),
    isTruncated: lastPage.nextCursor !== null,
  };
}

export async function fetchFeedChanges(
  isTest: boolean,
  updatedSince: string,
): Promise<FeedChanges> {
  const { lastPage, items } = await fetchPages({ updatedSince, isTest });
  return {
    changedDeliveries: items,
    positions: indexPositions(lastPage.courierPositions),
    syncedAt: lastPage.syncedAt,
  };
}

/** Adds each delivery unless the feed holds the same or a later version of it. */
export function mergeDeliveries(feed: DeliveryFeed, deliveries: DeliveryResponse[]): DeliveryFeed {
  const merged = { ...feed.deliveries };
  for (const delivery of deliveries) {
    if (delivery.version > (merged[delivery.id]?.version ?? -1)) {
      merged[delivery.id] = delivery;
    }
  }
  return { ...feed, deliveries: merged };
}

export function isActiveDelivery(delivery: DeliveryResponse): boolean {
  return delivery.completedAt === null;
}

/** Returns the feed's active deliveries, earliest `etaAt` first. */
export function getActiveDeliveries(feed: DeliveryFeed): DeliveryResponse[] {
  return Object.values(feed.deliveries)
    .filter(isActiveDelivery)
    .map(delivery => ({ delivery, etaMs: getEpochMs(delivery.etaAt) }))
    .sort(
      (first, second) =>
        first.etaMs - second.etaMs || (first.delivery.id < second.delivery.id ? -1 : 1),
    )
    .map(({ delivery }) => delivery);
}
