import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchAllPages } from '../services/api/fetchAllPages';
import {
  createPortalLink,
  createRider,
  deleteRider,
  listRiders,
  revokePortalLink,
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

function useRiderMutation<Variables, Result>(send: (variables: Variables) => Promise<Result>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => send(variables),
    meta: { hasInlineError: true },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: riderKeys.all }),
  });
}

/** Updates `riderId`, or creates a rider without it. */
export function useSaveRiderMutation(riderId?: string) {
  return useRiderMutation((rider: RiderCreate) =>
    riderId ? updateRider(riderId, rider) : createRider(rider),
  );
}

export const useDeleteRiderMutation = () => useRiderMutation(deleteRider);
export const useCreatePortalLinkMutation = () => useRiderMutation(createPortalLink);
export const useRevokePortalLinkMutation = () => useRiderMutation(revokePortalLink);
