import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createStoreConnection,
  deleteStoreConnection,
  getStoreConnection,
  listStoreConnections,
  rotateStoreSecret,
  updateStoreConnection,
} from '../services/api/generated/endpoints';
import type {
  StoreConnectionCreate,
  StoreConnectionUpdate,
} from '../services/api/generated/endpoints.schemas';
import { fetchAllPages } from '../services/api/pagination';
import { POLL_INTERVAL_MS } from '../services/query/queryClient';

const storeKeys = {
  all: ['storeConnections'] as const,
  list: () => [...storeKeys.all, 'list'] as const,
  detail: (connectionId: string) => [...storeKeys.all, 'detail', connectionId] as const,
};

export function useStoreConnectionsQuery() {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: storeKeys.list(),
    queryFn: () => fetchAllPages(listStoreConnections),
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });
}

export function useStoreConnectionQuery(connectionId: string) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: storeKeys.detail(connectionId),
    queryFn: () => getStoreConnection(connectionId),
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });
}

function useStoreMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta: { hasInlineError: true },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: storeKeys.all }),
  });
}

export function useCreateStoreMutation() {
  return useStoreMutation((connection: StoreConnectionCreate) => createStoreConnection(connection));
}

export function useUpdateStoreMutation() {
  return useStoreMutation(({ id, ...changes }: StoreConnectionUpdate & { id: string }) =>
    updateStoreConnection(id, changes),
  );
}

export function useRotateStoreSecretMutation() {
  return useStoreMutation((connectionId: string) => rotateStoreSecret(connectionId));
}

export function useDeleteStoreMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (connectionId: string) => deleteStoreConnection(connectionId),
    meta: { hasInlineError: true },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: storeKeys.list() }),
  });
}
