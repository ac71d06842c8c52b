import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { useUpgradePromptStore } from '../../store/upgradePrompt.store';
import type { ErrorMessages } from '../../utils/errorMessages';
import { DAY_MS } from '../../utils/time';
import { showErrorToast } from '../../utils/toast';
import { ApiError, hasErrorStatus } from '../api/apiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the result out of the offline cache, as for searches and secrets. */
      isMemoryOnly?: boolean;
    };
    mutationMeta: {
      /** The caller shows the failure itself, in a form or a sheet, so no toast appears. */
      hasInlineError?: boolean;
      /** Wording by error code for the toast. */
      errorMessages?: ErrorMessages;
    };
  }
}

export const SESSION_QUERY_KEY = ['session'] as const;
/** For a screen that shows what others can change at any moment. */
export const POLL_INTERVAL_MS = 10_000;
export const CACHE_MAX_AGE_MS = 7 * DAY_MS;

/** A 403 means that the role has changed. The new permissions hide the refused action. */
function reloadSessionIfForbidden(error: unknown): void {
  if (hasErrorStatus(error, 403)) {
    void queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY });
  }
}

function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5000,
      gcTime: DAY_MS,
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
    },
    // A write fails at once while offline. Queued, it could apply long after it stopped being right.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  queryCache: new QueryCache({
    onError: (error, { queryKey }) => {
      if (queryKey[0] !== SESSION_QUERY_KEY[0]) {
        reloadSessionIfForbidden(error);
      }
    },
  }),
  mutationCache: new MutationCache({
    onError: (error, _variables, _context, { meta }) => {
      reloadSessionIfForbidden(error);
      if (hasErrorStatus(error, 402)) {
        useUpgradePromptStore.getState().openPrompt(error);
      } else if (!meta?.hasInlineError) {
        showErrorToast(error, meta?.errorMessages);
      }
    },
  }),
});
