import { useQueryClient } from '@tanstack/react-query';

import { findListedDelivery } from '../services/query/deliveryCache';
import { isActiveDelivery } from '../services/query/deliveryFeed';
import { useDeliveryFeedQuery, useDeliveryQuery } from './useDeliveries';

/** One delivery, kept current by the feed. A list's copy stands in until the detail has loaded. */
export function useLiveDelivery(deliveryId: string) {
  const queryClient = useQueryClient();
  const detailQuery = useDeliveryQuery(deliveryId);
  const delivery = detailQuery.data ?? findListedDelivery(queryClient, deliveryId);
  const feedQuery = useDeliveryFeedQuery(delivery?.isTest);
  const isFeedNewer = feedQuery.dataUpdatedAt > detailQuery.dataUpdatedAt;
  const latestPosition = isFeedNewer
    ? feedQuery.data?.positions[deliveryId]
    : delivery?.courierPosition;

  return {
    delivery,
    position: (delivery && isActiveDelivery(delivery) && latestPosition) || undefined,
    detailQuery,
    syncState: {
      error: detailQuery.error ?? feedQuery.error,
      dataUpdatedAt: Math.max(detailQuery.dataUpdatedAt, feedQuery.dataUpdatedAt),
      refetch: () => Promise.all([detailQuery.refetch(), feedQuery.refetch()]),
    },
  };
}
