import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useSession';
import type { AuditEntryResponse } from '../../services/api/generated/endpoints.schemas';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { AppText, Card, IconCircle, Row } from '../shared';
import { CATEGORY_APPEARANCES, getActionTitle, getTargetLabel } from './auditActions';

interface AuditEntryCardProps {
  entry: AuditEntryResponse;
  onPress: () => void;
}

export function AuditEntryCard({ entry, onPress }: AuditEntryCardProps) {
  const { icon, tone } = CATEGORY_APPEARANCES[entry.category];
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        <IconCircle icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {joinParts(getActionTitle(entry), getTargetLabel(entry))}
          </AppText>
          <AppText variant="caption" isMuted numberOfLines={1}>
            {entry.actor}
          </AppText>
        </View>
        <AppText variant="caption" isMuted>
          {formatTime(entry.at, useTimeZone())}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
});
