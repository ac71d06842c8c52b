import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { ORDER_ERROR_MESSAGES } from '../../hooks/useOrderImports';
import {
  DeliveryMode,
  ParcelSize,
  type DeliveryCreate,
  type DeliveryResponse,
  type DeliveryUpdate,
  type OrderImportResponse,
} from '../../services/api/generated/endpoints.schemas';
import type { ServerErrorOptions } from '../../utils/formErrors';
import { formatPhone } from '../../utils/phone';
import {
  createRequiredTextSchema,
  createTextSchema,
  optionalMoneySchema,
  phoneSchema,
} from '../../utils/validation';

export const deliveryFormSchema = z.object({
  locationId: z.string().min(1, 'Choose a pickup location.'),
  dropOff: z
    .object({ address: z.string(), lat: z.number().optional(), lng: z.number().optional() })
    .refine(({ address }) => address !== '', { message: 'Add the drop-off address.', abort: true })
    .refine(({ lat }) => lat !== undefined, 'Set the pin on the map.'),
  customerPhone: phoneSchema,
  customerName: createRequiredTextSchema('Enter the customer’s name.', 120),
  size: z.enum(ParcelSize),
  codAmount: optionalMoneySchema,
  mode: z.enum(DeliveryMode),
  /** Empty leaves the delivery unassigned. */
  riderId: z.string(),
  itemsNote: createTextSchema(1000),
  scheduledAt: z.string().nullable(),
  reference: createTextSchema(64),
});

export type DeliveryFormValues = z.infer<typeof deliveryFormSchema>;
export type DeliveryFormHandle = UseFormReturn<DeliveryFormValues, unknown, DeliveryFormValues>;

export const DELIVERY_FORM_ERRORS: ServerErrorOptions<DeliveryFormValues> = {
  fields: { dropAddress: 'dropOff', dropLat: 'dropOff', outside_hyperlocal_range: 'dropOff' },
  messages: {
    duplicate_reference: 'Another delivery already has this reference.',
    schedule_in_past: 'This time has passed. Choose a later one.',
    schedule_too_far: 'This is too far ahead. Choose an earlier day.',
    rider_inactive: 'This rider is no longer active. Choose another.',
    mode_locked: 'This can’t change once a rider or courier has the delivery.',
    invalid_transition: 'This delivery has moved on and can no longer be changed.',
    stale_version:
      'Someone else just changed this delivery. The form now has their changes and yours. Check it and save again.',
    idempotency_conflict:
      'This delivery was already created before your last change. Find it under Deliveries and edit it there.',
    ...ORDER_ERROR_MESSAGES,
  },
};

export function createEmptyValues(locationId: string, mode: DeliveryMode): DeliveryFormValues {
  return {
    locationId,
    dropOff: { address: '' },
    customerPhone: '',
    customerName: '',
    size: 'S',
    codAmount: '',
    mode,
    riderId: '',
    itemsNote: '',
    scheduledAt: null,
    reference: '',
  };
}

export function getDeliveryValues(delivery: DeliveryResponse): DeliveryFormValues {
  return {
    locationId: delivery.locationId,
    dropOff: { address: delivery.dropAddress, lat: delivery.dropLat, lng: delivery.dropLng },
    customerPhone: formatPhone(delivery.customerPhone),
    customerName: delivery.customerName,
    size: delivery.size,
    codAmount: delivery.codAmount ?? '',
    mode: delivery.mode,
    riderId: delivery.riderId ?? '',
    itemsNote: delivery.itemsNote,
    scheduledAt: delivery.scheduledAt,
    reference: delivery.reference,
  };
}

export function getRetryValues(failedDelivery: DeliveryResponse): DeliveryFormValues {
  return { ...getDeliveryValues(failedDelivery), riderId: '', scheduledAt: null, reference: '' };
}

export function getOrderValues(order: OrderImportResponse): DeliveryFormValues {
  const { draft, issues } = order;
  const isForeignAmount = issues.some(issue => issue.reason === 'currency_mismatch');
  return {
    ...createEmptyValues(order.locationId, order.mode),
    dropOff: {
      address: draft.dropAddress,
      lat: draft.dropLat ?? undefined,
      lng: draft.dropLng ?? undefined,
    },
    customerPhone: formatPhone(draft.customerPhone),
    customerName: draft.customerName,
    size: draft.size ?? 'S',
    codAmount: isForeignAmount ? '' : (draft.codAmount ?? ''),
    itemsNote: draft.itemsNote,
    scheduledAt: draft.scheduledAt,
    reference: draft.reference,
  };
}

/** A deleted location leaves the pickup empty, so that the user chooses one. */
export function dropUnknownLocation(
  values: DeliveryFormValues,
  locations: readonly { id: string }[],
): DeliveryFormValues {
  const isKnown = locations.some(location => location.id === values.locationId);
  return isKnown ? values : { ...values, locationId: '' };
}

export function toDeliveryCreate({ dropOff, ...values }: DeliveryFormValues): DeliveryCreate {
  return {
    ...values,
    dropAddress: dropOff.address,
    dropLat: dropOff.lat,
    dropLng: dropOff.lng,
    codAmount: values.codAmount || null,
    reference: values.reference || undefined,
    riderId: (values.mode !== 'platform' && values.riderId) || undefined,
  };
}

export function toDeliveryUpdate(values: DeliveryFormValues, version: number): DeliveryUpdate {
  return { ...toDeliveryCreate(values), version };
}

/** Returns `latest` with each field in which `edited` differs from `original`. */
export function mergeEdits(
  original: DeliveryFormValues,
  edited: DeliveryFormValues,
  latest: DeliveryFormValues,
): DeliveryFormValues {
  const editedEntries = Object.entries(edited).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(original[name as keyof DeliveryFormValues]),
  );
  return { ...latest, ...Object.fromEntries(editedEntries) };
}
