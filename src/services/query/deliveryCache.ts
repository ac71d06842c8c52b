import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { MINUTE_MS } from '../../utils/time';
import type {
  DeliveryDetail,
  DeliveryPage,
  DeliveryResponse,
  ListDeliveriesParams,
} from '../api/generated/endpoints.schemas';
import {
  fetchFeed,
  fetchFeedChanges,
  isActiveDelivery,
  mergeDeliveries,
  type DeliveryFeed,
} from './deliveryFeed';

// A full load drops finished deliveries and picks up what no poll reports, such as a renamed rider.
const FEED_RELOAD_INTERVAL_MS = 10 * MINUTE_MS;

export const deliveryKeys = {
  all: ['deliveries'] as const,
  feed: (isTest: boolean) => [...deliveryKeys.all, 'feed', { isTest }] as const,
  lists: () => [...deliveryKeys.all, 'list'] as const,
  list: (params: ListDeliveriesParams) => [...deliveryKeys.lists(), params] as const,
  detail: (deliveryId: string) => [...deliveryKeys.all, 'detail', deliveryId] as const,
};

function updateDetail(queryClient: QueryClient, delivery: DeliveryResponse): void {
  const queryKey = deliveryKeys.detail(delivery.id);
  const detail = queryClient.getQueryData<DeliveryDetail>(queryKey);
  if (detail && detail.version >= delivery.version) {
    return;
  }
  if (detail) {
    queryClient.setQueryData<DeliveryDetail>(queryKey, { ...detail, ...delivery });
  }
  // Only the detail route has the status events.
  void queryClient.invalidateQueries({ queryKey });
}

function updateLists(queryClient: QueryClient, deliveries: DeliveryResponse[]): void {
  const changedById = new Map(deliveries.map(delivery => [delivery.id, delivery]));
  const getLatest = (item: DeliveryResponse) => {
    const changed = changedById.get(item.id);
    return changed && changed.version > item.version ? changed : item;
  };
  for (const [queryKey, list] of queryClient.getQueriesData<InfiniteData<DeliveryPage>>({
    queryKey: deliveryKeys.lists(),
  })) {
    if (list?.pages.some(page => page.items.some(item => changedById.has(item.id)))) {
      const pages = list.pages.map(page => ({ ...page, items: page.items.map(getLatest) }));
      queryClient.setQueryData(queryKey, { ...list, pages });
    }
  }
  // Only the server knows which filtered lists a finished delivery joins.
  if (!deliveries.every(isActiveDelivery)) {
    void queryClient.invalidateQueries({ queryKey: deliveryKeys.lists() });
  }
}

/** Shows created or changed deliveries on every screen, without waiting for the next poll. */
export function storeDeliveries(queryClient: QueryClient, deliveries: DeliveryResponse[]): void {
  for (const isTest of new Set(deliveries.map(delivery => delivery.isTest))) {
    const feedDeliveries = deliveries.filter(delivery => delivery.isTest === isTest);
    queryClient.setQueryData<DeliveryFeed>(
      deliveryKeys.feed(isTest),
      feed => feed && mergeDeliveries(feed, feedDeliveries),
    );
  }
  deliveries.forEach(delivery => updateDetail(queryClient, delivery));
  updateLists(queryClient, deliveries);
}

/** Polls for changes, or loads the whole feed when it is missing, invalidated or old. */
export async function syncFeed(queryClient: QueryClient, isTest: boolean): Promise<DeliveryFeed> {
  const queryKey = deliveryKeys.feed(isTest);
  const state = queryClient.getQueryState<DeliveryFeed>(queryKey);
  const cachedFeed = state?.data;

  if (!cachedFeed) {
    return fetchFeed(isTest);
  }
  if (state.isInvalidated || Date.now() - cachedFeed.loadedAt > FEED_RELOAD_INTERVAL_MS) {
    const loadedFeed = await fetchFeed(isTest);
    // The load skips the changes since the last poll, so the other queries must read them again.
    void queryClient.invalidateQueries({
      queryKey: deliveryKeys.all,
      predicate: query => !query.queryKey.includes('feed'),
    });
    const writtenMeanwhile = Object.values(
      queryClient.getQueryData<DeliveryFeed>(queryKey)?.deliveries ?? {},
    ).filter(delivery => delivery !== cachedFeed.deliveries[delivery.id]);
    return mergeDeliveries(loadedFeed, writtenMeanwhile);
  }

  const { changedDeliveries, ...feedChanges } = await fetchFeedChanges(isTest, cachedFeed.syncedAt);
  storeDeliveries(queryClient, changedDeliveries);
  return { ...(queryClient.getQueryData<DeliveryFeed>(queryKey) ?? cachedFeed), ...feedChanges };
}

/** Returns the copy of a delivery that a feed or a list holds. */
export function findListedDelivery(
  queryClient: QueryClient,
  deliveryId: string,
): DeliveryResponse | undefined {
  const feedCopies = [false, true].map(
    isTest =>
      queryClient.getQueryData<DeliveryFeed>(deliveryKeys.feed(isTest))?.deliveries[deliveryId],
  );
  const listItems = queryClient
    .getQueriesData<InfiniteData<DeliveryPage>>({ queryKey: deliveryKeys.lists() })
    .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? []);
  return [...feedCopies, ...listItems].find(delivery => delivery?.id === deliveryId);
}
