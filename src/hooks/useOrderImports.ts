import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import {
  dismissOrderImport,
  getOrderImport,
  getOrderImportSummary,
  listOrderImports,
  recheckOrderImports,
  resolveOrderImport,
  restoreOrderImport,
} from '../services/api/generated/endpoints';
import type {
  DeliveryCreate,
  ListOrderImportsParams,
} from '../services/api/generated/endpoints.schemas';
import { CURSOR_PAGINATION, flattenPages } from '../services/api/pagination';
import { storeDeliveries } from '../services/query/deliveryCache';
import { POLL_INTERVAL_MS } from '../services/query/queryClient';
import type { ErrorMessages } from '../utils/errorMessages';
import { showToast } from '../utils/toast';
import { useHasPermission } from './useSession';

export const ORDER_ERROR_MESSAGES: ErrorMessages = {
  order_not_waiting: 'This order was cancelled or handled by someone else in the meantime.',
};

const orderImportKeys = {
  all: ['orderImports'] as const,
  summary: () => [...orderImportKeys.all, 'summary'] as const,
  list: (params: ListOrderImportsParams) => [...orderImportKeys.all, 'list', params] as const,
  detail: (orderId: string) => [...orderImportKeys.all, 'detail', orderId] as const,
};

export function refreshOrderImports(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: orderImportKeys.all });
}

export function useOrderImportSummaryQuery() {
  const isFocused = useIsFocused();
  const canManageImports = useHasPermission('imports:manage');
  return useQuery({
    queryKey: orderImportKeys.summary(),
    queryFn: () => getOrderImportSummary(),
    enabled: canManageImports && isFocused,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useOrderImportsQuery(params: ListOrderImportsParams) {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: orderImportKeys.list(params),
    queryFn: ({ pageParam }) => listOrderImports({ ...params, cursor: pageParam }),
    ...CURSOR_PAGINATION,
    select: flattenPages,
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });
}

/** Not kept after its form closes, so that a form always starts from the current order. */
export function useOrderImportQuery(orderId: string) {
  return useQuery({
    queryKey: orderImportKeys.detail(orderId),
    queryFn: () => getOrderImport(orderId),
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}

export function useResolveOrderImportMutation(orderId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (delivery: DeliveryCreate) => resolveOrderImport(orderId, delivery),
    meta: { hasInlineError: true },
    onSuccess: delivery => {
      storeDeliveries(queryClient, [delivery]);
      void refreshOrderImports(queryClient);
    },
  });
}

export function useDismissOrderMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (orderId: string) => dismissOrderImport(orderId),
    meta: { hasInlineError: true },
    onSettled: () => refreshOrderImports(queryClient),
  });
}

export function useRestoreOrderMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (orderId: string) => restoreOrderImport(orderId),
    meta: { errorMessages: ORDER_ERROR_MESSAGES },
    onSuccess: () => showToast('Order is waiting again'),
    onSettled: () => refreshOrderImports(queryClient),
  });
}

export function useRecheckOrdersMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => recheckOrderImports(),
    onSuccess: () => refreshOrderImports(queryClient),
  });
}
