import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { hasErrorStatus } from '../services/api/apiError';
import {
  checkPartnerDeletion,
  deletePartner,
  updatePartner,
} from '../services/api/generated/endpoints';
import type { PartnerUpdate } from '../services/api/generated/endpoints.schemas';
import { useSessionActions } from './useSession';

export function useUpdatePartnerMutation({ hasInlineError = false } = {}) {
  const queryClient = useQueryClient();
  const { reloadSession } = useSessionActions();
  return useMutation({
    mutationFn: async (changes: PartnerUpdate) => {
      await updatePartner(changes);
      await reloadSession();
    },
    meta: { hasInlineError },
    // Quick changes of the switches reach the server in the order in which they were made.
    scope: { id: 'partner' },
    onSuccess: (_result, changes) => {
      if (changes.timeZone) {
        // Every list and report that is filtered by local day is out of date.
        void queryClient.invalidateQueries();
      }
    },
  });
}

/** Resolves to the problem that blocks deleting the business, or to null. */
export function useDeletionBlockerQuery() {
  return useQuery({
    queryKey: ['partner', 'deletionBlocker'],
    queryFn: async () => {
      try {
        await checkPartnerDeletion();
        return null;
      } catch (error) {
        if (hasErrorStatus(error, 409)) {
          return error.problem;
        }
        throw error;
      }
    },
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}

export function useDeletePartnerMutation() {
  const { clearSession } = useSessionActions();
  return useMutation({
    mutationFn: (confirmation: string) => deletePartner({ confirmation }),
    meta: { hasInlineError: true },
    onSuccess: clearSession,
  });
}
