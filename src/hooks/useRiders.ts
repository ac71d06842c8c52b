import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createPortalLink,
  createRider,
  deleteRider,
  listRiders,
  revokePortalLink,
  updateRider,
} from '../services/api/generated/endpoints';
import type { RiderCreate } from '../services/api/generated/endpoints.schemas';
import { fetchAllPages } from '../services/api/pagination';
import { deliveryKeys } from '../services/query/deliveryCache';
import { POLL_INTERVAL_MS } from '../services/query/queryClient';

const riderKeys = {
  all: ['riders'] as const,
  list: () => [...riderKeys.all, 'list'] as const,
};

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
  const queryClient = useQueryClient();
  return useRiderMutation(async (rider: RiderCreate) => {
    if (!riderId) {
      return createRider(rider);
    }
    const updatedRider = await updateRider(riderId, rider);
    // Deliveries show the rider's name, and a rename is not a change that their poll reports.
    void queryClient.invalidateQueries({ queryKey: deliveryKeys.all });
    return updatedRider;
  });
}

export const useDeleteRiderMutation = () => useRiderMutation(deleteRider);
export const useCreatePortalLinkMutation = () => useRiderMutation(createPortalLink);
export const useRevokePortalLinkMutation = () => useRiderMutation(revokePortalLink);
