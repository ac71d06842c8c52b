import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { DeliveryResponse } from '../../services/api/generated/endpoints.schemas';
import { isActiveDelivery } from '../../services/query/deliveryFeed';
import { colors, sizes, spacing, tones } from '../../theme';
import { formatReference, MODE_LABELS, STATUS_APPEARANCES } from '../../utils/deliveryLabels';
import { getAssigneeName, getFailureText, type DeliveryTiming } from '../../utils/deliveryTiming';
import { formatMoney, isPositiveAmount } from '../../utils/money';
import { getFirstName, joinParts } from '../../utils/text';
import { AppText, Card, Chip, Row, Touchable } from '../shared';
import {
  getActionLabel,
  getNextAction,
  MODE_ICONS,
  URGENCY_COLORS,
  type OfferedAction,
} from './deliveryAppearance';
import { ReferenceBadge } from './ReferenceBadge';
import { StatusChip } from './StatusChip';

const LONG_PRESS_DELAY_MS = 350;

interface DeliveryCardProps extends DeliveryTiming {
  delivery: DeliveryResponse;
  /** Undefined unless the list is in selection mode. */
  isSelected: boolean | undefined;
  isSaving: boolean;
  onPress: (deliveryId: string) => void;
  onLongPress: ((deliveryId: string) => void) | undefined;
  onAction: (action: OfferedAction, deliveries: DeliveryResponse[]) => void;
}

function describeFulfilment(delivery: DeliveryResponse): string {
  const assigneeName = getAssigneeName(delivery);
  const waitingText = delivery.fulfilledBy === 'platform' ? 'finding a courier' : 'no rider yet';
  return joinParts(
    MODE_LABELS[delivery.mode],
    assigneeName ? getFirstName(assigneeName) : isActiveDelivery(delivery) && waitingText,
    delivery.source === 'api' && 'via API',
  );
}

function CardAction({
  delivery,
  isSaving,
  onAction,
}: Pick<DeliveryCardProps, 'delivery' | 'isSaving' | 'onAction'>) {
  const isOnline = useIsOnline();
  const action = getNextAction(delivery);
  if (!action) {
    return null;
  }
  const label = getActionLabel(action, delivery);
  const color = isOnline ? colors.link : colors.textDisabled;

  return (
    <Touchable
      aria-label={`${label}, ${formatReference(delivery.reference)}`}
      disabled={!isOnline || isSaving}
      onPress={() => onAction(action, [delivery])}
      style={styles.action}
    >
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
      {isSaving ? (
        <ActivityIndicator aria-hidden size="small" color={color} />
      ) : (
        <ChevronRight size={16} color={color} />
      )}
    </Touchable>
  );
}

/** Memoized: its props are the cached delivery, primitives and stable callbacks. */
export const DeliveryCard = memo(function DeliveryCardContent(props: DeliveryCardProps) {
  const { delivery, timeText, timeCaption, urgency, isSelected, onPress, onLongPress } = props;
  const ModeIcon = MODE_ICONS[delivery.mode];
  const SelectionIcon = isSelected ? CircleCheck : Circle;
  const isSelecting = isSelected !== undefined;
  const selectDelivery = onLongPress && (() => onLongPress(delivery.id));
  const summary = [
    formatReference(delivery.reference),
    delivery.customerName,
    STATUS_APPEARANCES[delivery.status].label,
    `${timeText} ${timeCaption}`,
    delivery.dropAddress,
  ];

  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={summary.join(', ')}
        accessibilityActions={selectDelivery && [{ name: 'longpress', label: 'Select' }]}
        onAccessibilityAction={selectDelivery}
        onPress={() => onPress(delivery.id)}
        onLongPress={selectDelivery}
        delayLongPress={LONG_PRESS_DELAY_MS}
        pressedScale={0.985}
        style={styles.body}
      >
        <Row style={styles.badges}>
          {isSelecting && (
            <SelectionIcon
              size={26}
              strokeWidth={1.75}
              color={isSelected ? colors.primary : colors.textDisabled}
            />
          )}
          <Row wraps style={styles.grow}>
            <ReferenceBadge reference={delivery.reference} />
            {delivery.isTest && <Chip label="Test" tone="warning" />}
            {isPositiveAmount(delivery.codAmount) && (
              <Chip
                label={`Cash ${formatMoney(delivery.codAmount, delivery.currency, { omitZeroCents: true })}`}
                tone="warning"
              />
            )}
          </Row>
          <StatusChip status={delivery.status} />
        </Row>
        <View>
          <Row>
            <AppText variant="subheading" numberOfLines={1} style={styles.grow}>
              {delivery.customerName}
            </AppText>
            <AppText variant="subheading" color={URGENCY_COLORS[urgency]}>
              {timeText}
            </AppText>
          </Row>
          <Row>
            <AppText isMuted numberOfLines={1} style={styles.grow}>
              {getFailureText(delivery) ?? delivery.dropAddress}
            </AppText>
            <AppText
              variant={urgency === 'normal' ? 'caption' : 'captionStrong'}
              color={urgency === 'normal' ? colors.textMuted : URGENCY_COLORS[urgency]}
            >
              {timeCaption}
            </AppText>
          </Row>
        </View>
      </Touchable>
      <Row style={styles.footer}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onPress(delivery.id)}
          onLongPress={selectDelivery}
          delayLongPress={LONG_PRESS_DELAY_MS}
          style={styles.fulfilment}
        >
          <ModeIcon size={16} color={colors.textMuted} />
          <AppText variant="caption" isMuted numberOfLines={1} style={styles.grow}>
            {describeFulfilment(delivery)}
          </AppText>
        </Pressable>
        {!isSelecting && <CardAction {...props} />}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  selectedCard: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${tones.accent.background}` },
  body: { gap: spacing.sm, paddingTop: 14, paddingBottom: 10, paddingHorizontal: spacing.lg },

  badges: { alignItems: 'flex-start' },
  grow: { flex: 1 },
  footer: {
    minHeight: sizes.touchTarget + 1,
    marginHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  fulfilment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
