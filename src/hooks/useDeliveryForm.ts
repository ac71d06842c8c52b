import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import {
  createDelivery,
  createQuote,
  findCustomers,
  updateDelivery,
} from '../services/api/generated/endpoints';
import type {
  DeliveryCreate,
  DeliveryUpdate,
  QuoteRequest,
} from '../services/api/generated/endpoints.schemas';
import { deliveryKeys, storeDeliveries } from '../services/query/deliveryCache';
import { MINUTE_MS } from '../utils/time';

const MIN_CUSTOMER_PHONE_DIGITS = 6;

function generateIdempotencyKey(): string {
  return `app-${Date.now()}-${Math.random().toString(36).slice(2)}`;
}

/** Every attempt of one form shares a key, so a repeat after a lost response creates nothing. */
export function useCreateDeliveryMutation() {
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(generateIdempotencyKey);
  return useMutation({
    mutationFn: (delivery: DeliveryCreate) =>
      createDelivery(delivery, { headers: { 'Idempotency-Key': idempotencyKey } }),
    meta: { hasInlineError: true },
    onSuccess: delivery => {
      storeDeliveries(queryClient, [delivery]);
      if (delivery.retryOfId) {
        void queryClient.invalidateQueries({ queryKey: deliveryKeys.detail(delivery.retryOfId) });
      }
    },
  });
}

export function useUpdateDeliveryMutation(deliveryId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: DeliveryUpdate) => updateDelivery(deliveryId, changes),
    meta: { hasInlineError: true },
    onSuccess: delivery => storeDeliveries(queryClient, [delivery]),
  });
}

export function useQuoteQuery(request: QuoteRequest | null) {
  return useQuery({
    queryKey: ['quotes', request],
    queryFn: request ? () => createQuote(request) : skipToken,
    // The arrival time counts from now.
    refetchInterval: MINUTE_MS,
    meta: { isMemoryOnly: true },
  });
}

export function useCustomersQuery(phone: string) {
  const isSearchable = phone.replace(/\D/g, '').length >= MIN_CUSTOMER_PHONE_DIGITS;
  return useQuery({
    queryKey: ['customers', phone],
    queryFn: isSearchable ? () => findCustomers({ phone }) : skipToken,
    select: response => response.items,
    // The last suggestions stay while the next digit is looked up.
    placeholderData: previous => (isSearchable ? previous : undefined),
    meta: { isMemoryOnly: true },
  });
}
