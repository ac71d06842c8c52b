import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createCashSettlement,
  exportCashSettlements,
  getCashBalances,
  listCashSettlements,
  listSettledDeliveries,
  listUnsettledDeliveries,
} from '../services/api/generated/endpoints';
import type { CashSettlementCreate } from '../services/api/generated/endpoints.schemas';
import { CURSOR_PAGINATION, flattenPages } from '../services/api/pagination';
import { POLL_INTERVAL_MS } from '../services/query/queryClient';
import { useServices } from '../services/ServicesProvider';
import { getLocalDate } from '../utils/time';
import { useTimeZone } from './useSession';

/** The deliveries of one settlement, or the unsettled ones of a rider (null: platform couriers). */
export type CashDeliveryScope = { settlementId: string } | { riderId: string | null };

const cashKeys = {
  all: ['cash'] as const,
  balances: () => [...cashKeys.all, 'balances'] as const,
  settlements: () => [...cashKeys.all, 'settlements'] as const,
  deliveries: (scope: CashDeliveryScope) => [...cashKeys.all, 'deliveries', scope] as const,
};

export function useCashBalancesQuery() {
  return useQuery({
    queryKey: cashKeys.balances(),
    queryFn: () => getCashBalances(),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useCashSettlementsQuery() {
  return useInfiniteQuery({
    queryKey: cashKeys.settlements(),
    queryFn: ({ pageParam }) => listCashSettlements({ cursor: pageParam }),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}

export function useCashDeliveriesQuery(scope: CashDeliveryScope) {
  return useInfiniteQuery({
    queryKey: cashKeys.deliveries(scope),
    queryFn: ({ pageParam: cursor }) =>
      'settlementId' in scope
        ? listSettledDeliveries(scope.settlementId, { cursor })
        : listUnsettledDeliveries({ riderId: scope.riderId ?? undefined, cursor }),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}

export function useSettleCashMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (settlement: CashSettlementCreate) => createCashSettlement(settlement),
    meta: { hasInlineError: true },
    // A refusal also means that the balance on screen is out of date.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: cashKeys.all }),
  });
}

export function useExportCashMutation() {
  const { sharing } = useServices();
  const timeZone = useTimeZone();
  return useMutation({
    mutationFn: async () =>
      sharing.shareCsvFile({
        fileName: `cash-settlements-${getLocalDate(Date.now(), timeZone)}.csv`,
        content: await exportCashSettlements(),
      }),
  });
}
