import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Card, Row, Skeleton } from '../shared';

const CARD_COUNT = 3;

export function CardListSkeleton() {
  return (
    <View style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.list}>
          <Row isSpread>
            <Skeleton width="45%" />
            <Skeleton width={48} height={26} radius={radii.chip} />
          </Row>
          <Skeleton width="65%" height={12} />
          <Skeleton width="55%" height={10} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
