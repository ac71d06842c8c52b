import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useSession';
import type { NotificationResponse } from '../../services/api/generated/endpoints.schemas';
import { colors, radii, spacing } from '../../theme';
import { formatDateTime } from '../../utils/time';
import { AppText, Card, IconCircle } from '../shared';
import { ALERT_KINDS } from './alertKinds';

interface AlertCardProps {
  alert: NotificationResponse;
  onPress: () => void;
}

export function AlertCard({ alert, onPress }: AlertCardProps) {
  const timeZone = useTimeZone();
  const { icon, tone } = ALERT_KINDS[alert.kind];
  const isUnread = alert.readAt === null;
  const time = formatDateTime(alert.createdAt, timeZone);

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${isUnread ? 'Unread. ' : ''}${alert.title}. ${alert.body} ${time}`}
      style={styles.card}
    >
      <IconCircle icon={icon} tone={isUnread ? tone : 'neutral'} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{alert.title}</AppText>
        <AppText isMuted={!isUnread}>{alert.body}</AppText>
        <AppText variant="caption" isMuted style={styles.time}>
          {time}
        </AppText>
      </View>
      {isUnread && <View style={styles.unreadDot} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  time: { marginTop: spacing.xs },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 5,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
});
