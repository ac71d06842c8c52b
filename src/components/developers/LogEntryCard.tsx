import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../theme';
import { AppText, Card, Chip, Row, type ChipAppearance } from '../shared';

interface LogEntryCardProps {
  title: string;
  details: string;
  status: ChipAppearance;
  /** A third line, in the tone of the status. */
  note?: string | null;
  onPress: () => void;
}

/** One HTTP exchange: a webhook attempt or an API request. */
export function LogEntryCard({ title, details, status, note, onPress }: LogEntryCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        <View style={styles.text}>
          <AppText variant="code" numberOfLines={1} ellipsizeMode="middle" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" isMuted>
            {details}
          </AppText>
          {!!note && (
            <AppText variant="captionStrong" color={tones[status.tone].foreground}>
              {note}
            </AppText>
          )}
        </View>
        <Chip {...status} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
  title: { fontWeight: '700' },
});
