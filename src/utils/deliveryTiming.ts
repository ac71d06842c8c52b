import type {
  CourierPosition,
  DeliveryResponse,
} from '../services/api/generated/endpoints.schemas';
import { FAIL_REASON_LABELS } from './deliveryLabels';
import { formatDay, formatDuration, formatTime, getEpochMs, HOUR_MS, MINUTE_MS } from './time';

export type Urgency = 'normal' | 'atRisk' | 'late';

export interface DeliveryTiming {
  timeText: string;
  timeCaption: string;
  urgency: Urgency;
}

export function getAssigneeName({ riderName, courierName }: DeliveryResponse): string | null {
  return riderName ?? courierName;
}

export function isScheduledForLater(delivery: DeliveryResponse, now: number): boolean {
  return (
    delivery.scheduledAt !== null &&
    delivery.pickedUpAt === null &&
    getEpochMs(delivery.dispatchAt) > now
  );
}

/** The time by which the delivery misses, or missed, `etaAt`. Zero under one minute. */
export function getDelayMs(delivery: DeliveryResponse, now: number): number {
  const delayMs = getEpochMs(delivery.completedAt ?? now) - getEpochMs(delivery.etaAt);
  return delayMs >= MINUTE_MS ? delayMs : 0;
}

/** At risk: still at the pickup after `pickupBy`, or with a live estimate past `etaAt`. */
export function getUrgency(
  delivery: DeliveryResponse,
  position: CourierPosition | undefined,
  now: number,
): Urgency {
  if (getDelayMs(delivery, now) > 0) {
    return 'late';
  }
  const hasMissedPickup = delivery.pickedUpAt === null && now > getEpochMs(delivery.pickupBy);
  const isEstimateLate =
    !!position?.liveEtaAt &&
    getEpochMs(position.liveEtaAt) - getEpochMs(delivery.etaAt) >= MINUTE_MS;
  return hasMissedPickup || isEstimateLate ? 'atRisk' : 'normal';
}

/** Writes "in 28 min", or "now" within the last minute. */
export function formatTimeLeft(instant: string, now: number): string {
  const remainingMs = getEpochMs(instant) - now;
  return remainingMs < MINUTE_MS ? 'now' : `in ${formatDuration(remainingMs)}`;
}

export function getDeliveryTiming(
  delivery: DeliveryResponse,
  position: CourierPosition | undefined,
  now: number,
  timeZone: string,
): DeliveryTiming {
  const { completedAt, etaAt } = delivery;
  if (completedAt !== null) {
    return {
      timeText: formatTime(completedAt, timeZone),
      timeCaption: formatDay(completedAt, timeZone, now),
      urgency: 'normal',
    };
  }
  const urgency = getUrgency(delivery, position, now);
  const isHoursAway = getEpochMs(etaAt) - now > 3 * HOUR_MS;
  const captions: Record<Urgency, string> = {
    late: `${formatDuration(getDelayMs(delivery, now))} late`,
    atRisk: 'At risk',
    normal: isHoursAway ? formatDay(etaAt, timeZone, now) : formatTimeLeft(etaAt, now),
  };
  return { timeText: formatTime(etaAt, timeZone), timeCaption: captions[urgency], urgency };
}

export function getFailureText({ failReason, failNote }: DeliveryResponse): string | null {
  return failReason && ((failReason === 'other' && failNote) || FAIL_REASON_LABELS[failReason]);
}
