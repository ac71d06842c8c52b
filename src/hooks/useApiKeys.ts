import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createApiKey,
  listApiKeys,
  listApiRequests,
  revokeApiKey,
} from '../services/api/generated/endpoints';
import type { ApiKeyCreate } from '../services/api/generated/endpoints.schemas';
import { CURSOR_PAGINATION, flattenPages } from '../services/api/pagination';
import { billingKeys } from './useBilling';

const REQUEST_LOG_POLL_INTERVAL_MS = 5000;

const apiKeyKeys = {
  list: ['apiKeys', 'list'] as const,
  requests: ['apiKeys', 'requests'] as const,
};

export function useApiKeysQuery() {
  return useInfiniteQuery({
    queryKey: apiKeyKeys.list,
    queryFn: ({ pageParam }) => listApiKeys({ cursor: pageParam }),
    ...CURSOR_PAGINATION,
    select: data => ({ ...data.pages[0], items: flattenPages(data) }),
  });
}

export function useApiRequestsQuery() {
  return useQuery({
    queryKey: apiKeyKeys.requests,
    queryFn: () => listApiRequests(),
    select: page => page.items,
    staleTime: 0,
    refetchInterval: REQUEST_LOG_POLL_INTERVAL_MS,
  });
}

function useApiKeyMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta: { hasInlineError: true },
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: apiKeyKeys.list });
      void queryClient.invalidateQueries({ queryKey: billingKeys.all });
    },
  });
}

export function useCreateApiKeyMutation() {
  return useApiKeyMutation((key: ApiKeyCreate) => createApiKey(key));
}

export function useRevokeApiKeyMutation() {
  return useApiKeyMutation((keyId: string) => revokeApiKey(keyId));
}
