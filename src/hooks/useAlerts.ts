import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../services/api/generated/endpoints';
import { CURSOR_PAGINATION, flattenPages } from '../services/api/pagination';
import { useHasPermission } from './useSession';

export const alertKeys = {
  all: ['alerts'] as const,
  list: () => [...alertKeys.all, 'list'] as const,
  unreadCount: () => [...alertKeys.all, 'unreadCount'] as const,
};

/** New alerts arrive through the PushService. This interval catches those read on another phone. */
const UNREAD_COUNT_INTERVAL_MS = 60_000;

/** Every alert asks for an action, so a member who can only read receives none. */
export function useReceivesAlerts(): boolean {
  return useHasPermission('deliveries:write');
}

export function useAlertsQuery() {
  return useInfiniteQuery({
    queryKey: alertKeys.list(),
    queryFn: ({ pageParam }) => listNotifications({ cursor: pageParam }),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}

export function useUnreadAlertCount(): number {
  const query = useQuery({
    queryKey: alertKeys.unreadCount(),
    queryFn: async () => (await listNotifications({ limit: 1 })).unreadCount,
    refetchInterval: UNREAD_COUNT_INTERVAL_MS,
  });
  return query.data ?? 0;
}

export function useMarkAlertReadMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (alertId: string) => markNotificationRead(alertId),
    // The member has moved on to the alert's subject, and a failure only leaves the alert unread.
    meta: { hasInlineError: true },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: alertKeys.all }),
  });
}

export function useMarkAllAlertsReadMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => markAllNotificationsRead(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: alertKeys.all }),
  });
}
