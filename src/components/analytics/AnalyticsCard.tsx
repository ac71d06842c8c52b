import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText, Card, Row } from '../shared';

interface AnalyticsCardProps {
  title: string;
  note?: string;
  children: ReactNode;
}

export function AnalyticsCard({ title, note, children }: AnalyticsCardProps) {
  return (
    <Card style={styles.card}>
      <Row isSpread wraps>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        {!!note && (
          <AppText variant="caption" isMuted>
            {note}
          </AppText>
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
