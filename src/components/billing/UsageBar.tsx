import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText, ProgressBar, Row } from '../shared';

interface UsageBarProps {
  label: string;
  usedCount: number;
  limit: number;
  color?: string;
}

export function UsageBar({
  label,
  usedCount,
  limit,
  color = tones.neutral.foreground,
}: UsageBarProps) {
  const usage = `${formatCount(usedCount)} of ${formatCount(limit)}`;
  return (
    <View style={styles.container}>
      <Row isSpread wraps>
        <AppText>{label}</AppText>
        <AppText variant="bodyStrong">{usage}</AppText>
      </Row>
      <ProgressBar
        ratio={usedCount / limit}
        color={color}
        accessibilityLabel={`${label}: ${usage}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
