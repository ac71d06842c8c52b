import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import type {
  CourierPosition,
  DeliveryResponse,
} from '../../services/api/generated/endpoints.schemas';
import { spacing } from '../../theme';
import { getDeliveryTiming } from '../../utils/deliveryTiming';
import { describePositionAge, type Assignee } from '../../utils/liveMap';
import { joinParts } from '../../utils/text';
import { URGENCY_COLORS } from '../deliveries/deliveryAppearance';
import { ReferenceBadge } from '../deliveries/ReferenceBadge';
import { StatusChip } from '../deliveries/StatusChip';
import { AppText, Button, IconButton, Row } from '../shared';

interface DeliveryPanelProps {
  delivery: DeliveryResponse;
  position: CourierPosition | undefined;
  assignee: Assignee | undefined;
  now: number;
  onClose: () => void;
}

export function DeliveryPanel({ delivery, position, assignee, now, onClose }: DeliveryPanelProps) {
  const navigation = useAppNavigation();
  const timing = getDeliveryTiming(delivery, position, now, useTimeZone());
  const waitingText = delivery.fulfilledBy === 'platform' ? 'Finding a courier' : 'No rider yet';

  return (
    <>
      <Row style={styles.header}>
        <Row wraps style={styles.grow}>
          <ReferenceBadge reference={delivery.reference} />
          <StatusChip status={delivery.status} />
        </Row>
        <IconButton icon={X} variant="plain" accessibilityLabel="Close" onPress={onClose} />
      </Row>
      <Row gap="md" style={styles.summary}>
        <View style={styles.grow}>
          <AppText role="heading" variant="subheading" numberOfLines={1}>
            {delivery.customerName}
          </AppText>
          <AppText isMuted numberOfLines={1}>
            {delivery.dropAddress}
          </AppText>
          <AppText isMuted numberOfLines={1}>
            {assignee ? joinParts(assignee.name, describePositionAge(assignee, now)) : waitingText}
          </AppText>
        </View>
        <View>
          <AppText variant="subheading" align="right" color={URGENCY_COLORS[timing.urgency]}>
            {timing.timeText}
          </AppText>
          <AppText variant="caption" align="right" isMuted>
            {timing.timeCaption}
          </AppText>
        </View>
      </Row>
      <Button
        label="Open delivery"
        onPress={() => navigation.navigate('DeliveryDetail', { deliveryId: delivery.id })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  summary: { alignItems: 'flex-start' },
  grow: { flex: 1 },
});
