import { StyleSheet, View } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import { useTimeZone } from '../../../hooks/useSession';
import type {
  CourierPosition,
  DeliveryResponse,
} from '../../../services/api/generated/endpoints.schemas';
import { spacing } from '../../../theme';
import {
  formatTimeLeft,
  getAssigneeName,
  getDelayMs,
  getFailureText,
  getUrgency,
  isScheduledForLater,
} from '../../../utils/deliveryTiming';
import { getFirstName, joinParts } from '../../../utils/text';
import {
  formatDateTime,
  formatDuration,
  formatRelativeTime,
  formatShortDateTime,
  getEpochMs,
} from '../../../utils/time';
import { AppText, Chip, Row } from '../../shared';
import { ReferenceBadge } from '../ReferenceBadge';
import { StatusChip } from '../StatusChip';

const CLOCK_INTERVAL_MS = 1000;

interface DeliveryHeadlineProps {
  delivery: DeliveryResponse;
  position: CourierPosition | undefined;
}

function getTitle({ delivery, position }: DeliveryHeadlineProps, now: number): string {
  const assigneeName = getFirstName(getAssigneeName(delivery) ?? 'the courier');
  switch (delivery.status) {
    case 'created':
      if (isScheduledForLater(delivery, now)) {
        return 'Scheduled for later';
      }
      return delivery.fulfilledBy === 'platform' ? 'Finding a courier' : 'Needs a rider';
    case 'assigned':
      return getAssigneeName(delivery)
        ? `Waiting for ${assigneeName} to pick up`
        : 'Finding a courier';
    case 'picked_up':
      return `Picked up by ${assigneeName}`;
    case 'in_transit':
      return position?.liveEtaAt && getEpochMs(position.liveEtaAt) > now
        ? `Arriving ${formatTimeLeft(position.liveEtaAt, now)}`
        : 'On the way';
    case 'delivered':
      return getDelayMs(delivery, now) > 0
        ? `Delivered ${formatDuration(getDelayMs(delivery, now))} late`
        : 'Delivered on time';
    case 'failed':
      return getFailureText(delivery) ?? 'Delivery failed';
    case 'cancelled':
      return 'Delivery cancelled';
  }
}

export function DeliveryHeadline(props: DeliveryHeadlineProps) {
  const { delivery, position } = props;
  const now = useNow(CLOCK_INTERVAL_MS);
  const timeZone = useTimeZone();
  const urgency = delivery.completedAt ? 'normal' : getUrgency(delivery, position, now);
  const assigneeName = getAssigneeName(delivery);
  const subtitle = joinParts(
    delivery.completedAt && formatDateTime(delivery.completedAt, timeZone, now),
    `Promised by ${formatShortDateTime(delivery.etaAt, timeZone, delivery.completedAt ?? now)}`,
    position &&
      assigneeName &&
      `${getFirstName(assigneeName)} seen ${formatRelativeTime(position.seenAt, now)}`,
  );

  return (
    <View style={styles.headline}>
      <Row wraps>
        <ReferenceBadge reference={delivery.reference} />
        {delivery.isTest && <Chip label="Test" tone="warning" />}
        <View style={styles.spacer} />
        {urgency === 'late' && (
          <Chip label={`${formatDuration(getDelayMs(delivery, now))} late`} tone="danger" />
        )}
        {urgency === 'atRisk' && <Chip label="At risk" tone="warning" />}
        <StatusChip status={delivery.status} />
      </Row>
      <View>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {getTitle(props, now)}
        </AppText>
        <AppText isMuted>{subtitle}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.md },
  spacer: { flex: 1 },
});
