import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card, Divider, Row, Skeleton } from '../shared';

const CARD_COUNT = 4;

export function DeliveryListSkeleton() {
  return (
    <View style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Row isSpread>
            <Skeleton width={56} height={26} />
            <Skeleton width={84} height={26} />
          </Row>
          <Row isSpread>
            <Skeleton width="45%" height={16} />
            <Skeleton width={44} height={16} />
          </Row>
          <Skeleton width="65%" height={12} />
          <Divider />
          <Skeleton width="35%" height={12} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { gap: 10 },
});
