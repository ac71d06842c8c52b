import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Card, Skeleton } from '../shared';

const CARD_COUNT = 2;

export function LocationListSkeleton() {
  return (
    <View style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Skeleton height={140} radius={radii.input} />
          <Skeleton width="45%" />
          <Skeleton width="75%" height={12} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
