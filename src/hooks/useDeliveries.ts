import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { hasErrorStatus } from '../services/api/apiError';
import {
  applyBulkAction,
  changeDeliveryStatus,
  getDelivery,
  getProofPhoto,
  listDeliveries,
  takeBackDelivery,
  uploadProofPhoto,
} from '../services/api/generated/endpoints';
import type {
  BulkAction,
  DeliveryResponse,
  ListDeliveriesParams,
  StatusChange,
} from '../services/api/generated/endpoints.schemas';
import { CURSOR_PAGINATION, flattenPages } from '../services/api/pagination';
import type { PickedFile } from '../services/device.types';
import { deliveryKeys, storeDeliveries, syncFeed } from '../services/query/deliveryCache';
import { POLL_INTERVAL_MS } from '../services/query/queryClient';
import type { ErrorMessages } from '../utils/errorMessages';

export const DELIVERY_ERROR_MESSAGES: ErrorMessages = {
  invalid_transition: 'Its status has changed, so this is no longer possible.',
  rider_inactive: 'This rider is no longer active. Choose another.',
  proof_required: 'Add a photo or the name of who received it.',
  invalid_photo: 'That file isn’t a photo we can read. Take another, or use a name.',
  payload_too_large: 'That photo is too large. Take another, or use a name.',
  pin_required: 'Enter the customer’s PIN.',
  pin_incorrect: 'That PIN isn’t right. Ask the customer to check their tracking page.',
  pin_locked: 'Too many wrong PINs. Complete it without the PIN and give a reason.',
};

/** Polls while its screen is focused and the app is in the foreground. */
export function useDeliveryFeedQuery(isTest = false) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: deliveryKeys.feed(isTest),
    queryFn: ({ client }) => syncFeed(client, isTest),
    enabled: isFocused,
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  });
}

export function useDeliveryListQuery(params: ListDeliveriesParams, isEnabled: boolean) {
  return useInfiniteQuery({
    queryKey: deliveryKeys.list(params),
    queryFn: ({ pageParam }) => listDeliveries({ ...params, cursor: pageParam }),
    ...CURSOR_PAGINATION,
    select: flattenPages,
    enabled: isEnabled,
    meta: { isMemoryOnly: !!params.q },
  });
}

export function useDeliveryQuery(deliveryId: string) {
  return useQuery({
    queryKey: deliveryKeys.detail(deliveryId),
    queryFn: () => getDelivery(deliveryId),
  });
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Loads the photo through the API client, since an `<Image>` request cannot refresh its token. */
export function useProofPhotoQuery({ id, version }: DeliveryResponse) {
  return useQuery({
    queryKey: ['proofPhoto', id, version],
    queryFn: async () => readDataUrl(await getProofPhoto(id)),
    staleTime: Infinity,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}

/** A conflict means that the screen showed an old state. */
function reloadAfterConflict(queryClient: QueryClient, error: unknown): void {
  if (hasErrorStatus(error, 409)) {
    void queryClient.invalidateQueries({ queryKey: deliveryKeys.all });
  }
}

function useDeliveryMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<DeliveryResponse>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta: { hasInlineError: true },
    onSuccess: delivery => storeDeliveries(queryClient, [delivery]),
    onError: error => reloadAfterConflict(queryClient, error),
  });
}

export function useChangeStatusMutation() {
  return useDeliveryMutation(
    async ({
      deliveryId,
      photo,
      ...change
    }: StatusChange & { deliveryId: string; photo?: PickedFile | null }) => {
      if (photo) {
        await uploadProofPhoto(deliveryId, { file: photo.formPart });
      }
      return changeDeliveryStatus(deliveryId, change);
    },
  );
}

export function useTakeBackMutation() {
  return useDeliveryMutation((deliveryId: string) => takeBackDelivery(deliveryId));
}

export function useBulkActionMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (bulkAction: BulkAction) => applyBulkAction(bulkAction),
    meta: { hasInlineError: true },
    onSuccess: ({ items }) => {
      storeDeliveries(
        queryClient,
        items.flatMap(result => result.delivery ?? []),
      );
      if (items.some(result => result.error)) {
        void queryClient.invalidateQueries({ queryKey: deliveryKeys.all });
      }
    },
  });
}
