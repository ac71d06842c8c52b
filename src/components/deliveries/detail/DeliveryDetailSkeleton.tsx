import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../theme';
import { Row, Skeleton } from '../../shared';

const STEP_WIDTHS = ['30%', '50%', '35%', '32%'] as const;

export function TimelineSkeleton() {
  return (
    <View style={styles.stack}>
      {STEP_WIDTHS.map(width => (
        <Row key={width} gap="md">
          <Skeleton width={20} height={20} />
          <Skeleton width={width} />
        </Row>
      ))}
    </View>
  );
}

export function DeliveryDetailSkeleton() {
  return (
    <View style={styles.stack}>
      <Row isSpread>
        <Skeleton width={56} height={26} />
        <Skeleton width={84} height={26} />
      </Row>
      <Skeleton width="60%" height={24} />
      <Skeleton width="80%" />
      <Skeleton height={68} radius={radii.input} />
      <TimelineSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
});
