import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type MutationMeta,
} from '@tanstack/react-query';

import {
  createWebhook,
  deleteWebhook,
  getWebhook,
  listWebhookAttempts,
  listWebhooks,
  redeliverWebhookAttempt,
  replayWebhookEvents,
  rotateWebhookSecret,
  sendWebhookTestEvent,
  updateWebhook,
} from '../services/api/generated/endpoints';
import type {
  WebhookAttemptState,
  WebhookCreate,
  WebhookUpdate,
} from '../services/api/generated/endpoints.schemas';
import { CURSOR_PAGINATION, flattenPages } from '../services/api/pagination';
import type { ErrorMessages } from '../utils/errorMessages';
import { billingKeys } from './useBilling';

// No plan allows more endpoints than one page holds.
const ENDPOINT_PAGE_SIZE = 200;
const ATTEMPT_PAGE_SIZE = 20;
const ATTEMPT_POLL_INTERVAL_MS = 2500;

export const WEBHOOK_ERROR_MESSAGES: ErrorMessages = {
  webhook_url_not_allowed:
    'Use an https:// address on the public internet, with no user name or password.',
  webhook_inactive: 'Turn this endpoint on first.',
};

const webhookKeys = {
  all: ['webhooks'] as const,
  list: () => [...webhookKeys.all, 'list'] as const,
  detail: (endpointId: string) => [...webhookKeys.all, 'detail', endpointId] as const,
  attempts: (endpointId: string, state?: WebhookAttemptState) =>
    [...webhookKeys.all, 'attempts', endpointId, state] as const,
};

export function useWebhooksQuery() {
  return useQuery({
    queryKey: webhookKeys.list(),
    queryFn: () => listWebhooks({ limit: ENDPOINT_PAGE_SIZE }),
  });
}

export function useWebhookQuery(endpointId: string) {
  return useQuery({
    queryKey: webhookKeys.detail(endpointId),
    queryFn: () => getWebhook(endpointId),
    refetchInterval: query => (query.state.data ? ATTEMPT_POLL_INTERVAL_MS : false),
  });
}

export function useWebhookAttemptsQuery(endpointId: string, state?: WebhookAttemptState) {
  return useInfiniteQuery({
    queryKey: webhookKeys.attempts(endpointId, state),
    queryFn: ({ pageParam }) =>
      listWebhookAttempts(endpointId, { state, cursor: pageParam, limit: ATTEMPT_PAGE_SIZE }),
    ...CURSOR_PAGINATION,
    select: flattenPages,
    // A poll reloads every loaded page, so it slows down as the list grows.
    refetchInterval: query => ATTEMPT_POLL_INTERVAL_MS * (query.state.data?.pages.length ?? 1),
    // Each attempt holds a whole delivery, which would crowd the offline cache.
    meta: { isMemoryOnly: true },
  });
}

function useWebhookMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  meta: MutationMeta = { hasInlineError: true },
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: webhookKeys.all });
      void queryClient.invalidateQueries({ queryKey: billingKeys.all });
    },
  });
}

export function useCreateWebhookMutation() {
  return useWebhookMutation((endpoint: WebhookCreate) => createWebhook(endpoint));
}

export function useUpdateWebhookMutation() {
  return useWebhookMutation(({ id, ...changes }: WebhookUpdate & { id: string }) =>
    updateWebhook(id, changes),
  );
}

export function useToggleWebhookMutation(endpointId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (active: boolean) => updateWebhook(endpointId, { active }),
    // The mutation stays pending until the reload, so the switch never jumps back.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: webhookKeys.all }),
  });
}

export function useDeleteWebhookMutation(endpointId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteWebhook(endpointId),
    meta: { hasInlineError: true },
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: billingKeys.all });
      return queryClient.invalidateQueries({ queryKey: webhookKeys.list() });
    },
  });
}

export function useRotateWebhookSecretMutation(endpointId: string) {
  return useWebhookMutation(() => rotateWebhookSecret(endpointId));
}

export function useSendTestEventMutation(endpointId: string) {
  return useWebhookMutation(() => sendWebhookTestEvent(endpointId), {
    errorMessages: WEBHOOK_ERROR_MESSAGES,
  });
}

export function useRedeliverMutation(endpointId: string) {
  return useWebhookMutation((attemptId: string) => redeliverWebhookAttempt(endpointId, attemptId));
}

export function useReplayMutation(endpointId: string) {
  return useWebhookMutation((since: Date) =>
    replayWebhookEvents(endpointId, { since: since.toISOString() }),
  );
}
