import { StyleSheet, View } from 'react-native';

import type { FailReasonCount } from '../../services/api/generated/endpoints.schemas';
import { spacing, tones } from '../../theme';
import { FAIL_REASON_LABELS } from '../../utils/deliveryLabels';
import { formatCount } from '../../utils/text';
import { AppText, ProgressBar, Row } from '../shared';
import { AnalyticsCard } from './AnalyticsCard';

interface FailReasonsCardProps {
  reasons: FailReasonCount[];
}

export function FailReasonsCard({ reasons }: FailReasonsCardProps) {
  const totalCount = reasons.reduce((sum, item) => sum + item.failedCount, 0);
  return (
    <AnalyticsCard
      title="Failure reasons"
      note={totalCount > 0 ? `${formatCount(totalCount)} failed` : undefined}
    >
      {totalCount === 0 && <AppText isMuted>No delivery failed in this period.</AppText>}
      {reasons.map(({ reason, failedCount }) => (
        <View key={reason} style={styles.reason}>
          <Row isSpread>
            <AppText>{FAIL_REASON_LABELS[reason]}</AppText>
            <AppText variant="bodyStrong">{formatCount(failedCount)}</AppText>
          </Row>
          <ProgressBar
            ratio={failedCount / totalCount}
            color={tones.danger.foreground}
            accessibilityLabel={`${FAIL_REASON_LABELS[reason]}, share of failures`}
          />
        </View>
      ))}
    </AnalyticsCard>
  );
}

const styles = StyleSheet.create({
  reason: { gap: spacing.xs },
});
