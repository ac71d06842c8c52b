import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchAllPages } from '../services/api/fetchAllPages';
import {
  createRider,
  deleteRider,
  listRiders,
  updateRider,
} from '../services/api/generated/endpoints';
import type { RiderCreate } from '../services/api/generated/endpoints.schemas';

export const riderKeys = {
  all: ['riders'] as const,
  list: () => [...riderKeys.all, 'list'] as const,
};

const POLL_INTERVAL_MS = 10_000;

/** Every rider of the partner, inactive ones included. */
export function useRidersQuery({ isPolling = false } = {}) {
  return useQuery({
    queryKey: riderKeys.list(),
    queryFn: () => fetchAllPages(listRiders),
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}

/** Updates `riderId`, or creates a rider without it. */
export function useSaveRiderMutation(riderId?: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (rider: RiderCreate) =>
      riderId ? updateRider(riderId, rider) : createRider(rider),
    meta: { hasInlineError: true },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: riderKeys.all }),
  });
}

export function useDeleteRiderMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (riderId: string) => deleteRider(riderId),
    meta: { hasInlineError: true },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: riderKeys.all }),
  });
}
