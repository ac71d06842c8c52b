import type {
  DeliveryMode,
  DeliverySource,
  DeliveryStatus,
  FailReason,
  ParcelSize,
} from '../services/api/generated/endpoints.schemas';
import type { Tone } from '../theme';

export const STATUS_APPEARANCES: Record<DeliveryStatus, { label: string; tone: Tone }> = {
  created: { label: 'Created', tone: 'neutral' },
  assigned: { label: 'Assigned', tone: 'info' },
  picked_up: { label: 'Picked up', tone: 'violet' },
  in_transit: { label: 'In transit', tone: 'accent' },
  delivered: { label: 'Delivered', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const MODE_LABELS: Record<DeliveryMode, string> = {
  self: 'Self',
  platform: 'Platform',
  hybrid: 'Hybrid',
};

export const SOURCE_LABELS: Record<DeliverySource, string> = { app: 'App', api: 'API' };

export const SIZE_LABELS: Record<ParcelSize, string> = { S: 'Small', M: 'Medium', L: 'Large' };

export const FAIL_REASON_LABELS: Record<FailReason, string> = {
  customer_unavailable: 'Customer unavailable',
  wrong_address: 'Wrong address',
  customer_refused: 'Customer refused',
  payment_problem: 'Payment problem',
  damaged: 'Damaged',
  other: 'Other',
};

/** Writes "#1048" for a plain number, and any other reference as it is. */
export function formatReference(reference: string): string {
  return /^\d+$/.test(reference) ? `#${reference}` : reference;
}

export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map(value => ({ value, label: labels[value] }));
}
