import { useEffect } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../../theme';
import { Card } from './Card';
import { Row } from './Row';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 14, radius = radii.chip }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={[styles.block, { width, height, borderRadius: radius }, pulseStyle]} />
  );
}

/** Cards with a circle and two lines, the shape of most lists. */
export function SkeletonList({ count = 5 }: { count?: number }) {
  return (
    <View style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={40} height={40} radius={radii.round} />
            <View style={styles.lines}>
              <Skeleton width="55%" />
              <Skeleton width="80%" height={12} />
            </View>
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.skeleton },
  list: { gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
