import type {
  ApiKeyEnv,
  ApiRequestResponse,
  DeliveryData,
  DeliveryEventType,
  WebhookAttemptResponse,
  WebhookFailure,
  WebhookResponse,
} from '../../services/api/generated/endpoints.schemas';
import { formatReference } from '../../utils/deliveryLabels';
import { formatQuantity } from '../../utils/text';
import { formatRelativeTime, getEpochMs } from '../../utils/time';
import type { ChipAppearance, Option } from '../shared';

export type OutcomeFilter = 'all' | 'success' | 'failed';

export const OUTCOME_FILTER_OPTIONS: Option<OutcomeFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'success', label: 'Succeeded' },
  { value: 'failed', label: 'Failed' },
];

export const ENV_CHIPS: Record<ApiKeyEnv, ChipAppearance> = {
  live: { label: 'Live', tone: 'success' },
  test: { label: 'Test', tone: 'warning' },
};

export const EVENT_DESCRIPTIONS: Record<DeliveryEventType, string> = {
  'delivery.created': 'A delivery is created',
  'delivery.updated': 'Its details change',
  'delivery.assigned': 'A rider or courier is assigned',
  'delivery.picked_up': 'The parcel is picked up',
  'delivery.in_transit': 'It’s on its way',
  'delivery.delivered': 'It reaches the customer',
  'delivery.failed': 'It can’t be delivered',
  'delivery.cancelled': 'It’s cancelled',
  'delivery.handed_off': 'It’s handed to the platform',
};

export const EVENT_TYPES = Object.keys(EVENT_DESCRIPTIONS) as DeliveryEventType[];

export const FAILURE_TEXTS: Record<WebhookFailure, { label: string; explanation: string }> = {
  http_status: { label: 'Error', explanation: 'Only a 2xx answer counts as delivered.' },
  timeout: { label: 'Timeout', explanation: 'Your server didn’t answer within 10 seconds.' },
  dns: { label: 'DNS', explanation: 'The host name wasn’t found. Check the address.' },
  tls: { label: 'TLS', explanation: 'No secure connection was possible. Check the certificate.' },
  connection: { label: 'No reply', explanation: 'Your server refused or dropped the connection.' },
  forbidden_destination: {
    label: 'Blocked',
    explanation: 'The host name points to a private address, so nothing was sent.',
  },
};

export function formatKeyPrefix(env: ApiKeyEnv, prefix: string): string {
  return `dl_${env}_${prefix}`;
}

/** `nowMs` ticks once a minute, so a fresh timestamp can be later than it. */
export function formatAge(timestamp: string, nowMs: number): string {
  return formatRelativeTime(Math.min(getEpochMs(timestamp), nowMs), nowMs);
}

export function formatEventSelection(events: readonly DeliveryEventType[]): string {
  return events.length === EVENT_TYPES.length
    ? 'All events'
    : formatQuantity(events.length, 'event');
}

/** Splits "https://pos.example.com/events" into "pos.example.com" and "/events". */
export function splitUrl(url: string): { host: string; path: string } {
  const [, host = url, path = ''] = /^https?:\/\/([^/]+)(.*)$/.exec(url) ?? [];
  return { host, path };
}

export function getEndpointChip(endpoint: WebhookResponse): ChipAppearance {
  if (!endpoint.active) {
    return endpoint.disabledAt
      ? { label: 'Disabled', tone: 'danger' }
      : { label: 'Off', tone: 'neutral' };
  }
  return endpoint.failingSince
    ? { label: 'Failing', tone: 'danger' }
    : { label: 'Active', tone: 'success' };
}

export function getLastAttempt({ lastSuccessAt, lastFailureAt }: WebhookResponse) {
  if (lastFailureAt && (!lastSuccessAt || getEpochMs(lastFailureAt) > getEpochMs(lastSuccessAt))) {
    return { hasSucceeded: false, at: lastFailureAt };
  }
  return lastSuccessAt ? { hasSucceeded: true, at: lastSuccessAt } : null;
}

export function getAttemptChip({ statusCode, failure }: WebhookAttemptResponse): ChipAppearance {
  if (!failure) {
    return { label: String(statusCode), tone: 'success' };
  }
  return { label: String(statusCode ?? FAILURE_TEXTS[failure].label), tone: 'danger' };
}

/** Writes "delivery.delivered #1048", or only the type for an event without a delivery. */
export function formatEventTitle({ eventType, payload }: WebhookAttemptResponse): string {
  const { data } = JSON.parse(payload) as { data: Partial<DeliveryData> };
  return data.reference ? `${eventType} ${formatReference(data.reference)}` : eventType;
}

export function formatRetryCount({ attempt }: WebhookAttemptResponse): string {
  return attempt === 1 ? 'First attempt' : `Retry ${attempt - 1}`;
}

/** Returns null once the retry is past, or a redelivery or deactivation has replaced it. */
export function getUpcomingRetryAt(attempt: WebhookAttemptResponse, nowMs: number): string | null {
  const { eventState, nextRetryAt } = attempt;
  return eventState === 'pending' && nextRetryAt && getEpochMs(nextRetryAt) > nowMs
    ? nextRetryAt
    : null;
}

export function getRequestChip({ statusCode, errorCode }: ApiRequestResponse): ChipAppearance {
  return { label: String(statusCode), tone: errorCode ? 'danger' : 'success' };
}
