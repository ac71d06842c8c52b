import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Package from 'lucide-react-native/icons/package';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import type { RiderResponse } from '../../services/api/generated/endpoints.schemas';
import { colors, spacing, type Tone } from '../../theme';
import { formatPhone } from '../../utils/phone';
import { formatQuantity } from '../../utils/text';
import { formatRelativeTime } from '../../utils/time';
import { AppText, Avatar, Card, Chip, Divider, Row } from '../shared';

interface RiderCardProps {
  rider: RiderResponse;
  onPress: () => void;
}

function getShiftState(rider: RiderResponse): { label: string; tone: Tone } {
  if (!rider.active) {
    return { label: 'Inactive', tone: 'warning' };
  }
  if (!rider.hasPortalLink && !rider.onShift) {
    return { label: 'Active', tone: 'neutral' };
  }
  return rider.onShift
    ? { label: 'On shift', tone: 'success' }
    : { label: 'Off shift', tone: 'neutral' };
}

function describeLastSeen(rider: RiderResponse, now: number): string {
  if (rider.lastSeenAt) {
    return `Seen ${formatRelativeTime(rider.lastSeenAt, now)}`;
  }
  return rider.hasPortalLink ? 'No position yet' : 'No rider link';
}

export function RiderCard({ rider, onPress }: RiderCardProps) {
  const now = useNow(10_000);
  const isBusy = rider.activeDeliveryCount > 0;
  const loadColor = isBusy ? colors.link : colors.textMuted;

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        <Avatar name={rider.name} size={44} tone={rider.active ? 'accent' : 'neutral'} />
        <View style={styles.identity}>
          <Row>
            <AppText variant="subheading" numberOfLines={2} style={styles.name}>
              {rider.name}
            </AppText>
            <Chip hasDot {...getShiftState(rider)} />
          </Row>
          <AppText isMuted>{formatPhone(rider.phone)}</AppText>
        </View>
      </Row>
      <Divider />
      <Row isSpread wraps>
        <Row>
          <Package size={15} color={loadColor} />
          <AppText variant={isBusy ? 'captionStrong' : 'caption'} color={loadColor}>
            {isBusy
              ? formatQuantity(rider.activeDeliveryCount, 'active delivery', 'active deliveries')
              : 'No active deliveries'}
          </AppText>
        </Row>
        <Row>
          <LocateFixed size={15} color={colors.textMuted} />
          <AppText variant="caption" isMuted>
            {describeLastSeen(rider, now)}
          </AppText>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flex: 1 },
  name: { flex: 1 },
});
