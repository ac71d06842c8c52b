import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing, tones, typography } from '../../theme';
import type { Metric } from '../../utils/analyticsMetrics';
import { EMPTY_VALUE } from '../../utils/text';
import { AppText, Card, Row } from '../shared';

// Below this width at normal text size, three values no longer fit in a row.
const MIN_THREE_COLUMN_WIDTH = 370;
const MAX_LARGE_VALUE_LENGTH = 7;

interface MetricGridProps {
  children: ReactNode;
}

interface MetricCardProps {
  metric: Metric;
}

export function MetricGrid({ children }: MetricGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const cellStyle = width / fontScale < MIN_THREE_COLUMN_WIDTH ? styles.half : styles.third;
  return (
    <View style={styles.grid}>
      {Children.map(children, cell => (
        <View style={cellStyle}>{cell}</View>
      ))}
    </View>
  );
}

export function MetricCard({ metric }: MetricCardProps) {
  const { label, value } = metric;
  return (
    <Card style={styles.card}>
      <View accessible role="group" aria-label={describeMetric(metric)} style={styles.content}>
        <AppText variant="caption" isMuted>
          {label}
        </AppText>
        <AppText
          variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'subheading' : 'heading'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}
        >
          {value}
        </AppText>
        <ChangeLabel metric={metric} />
      </View>
    </Card>
  );
}

function ChangeLabel({ metric: { change, betterDirection } }: MetricCardProps) {
  if (!change) {
    return null;
  }
  if (!change.direction) {
    return (
      <AppText variant="caption" isMuted>
        No change
      </AppText>
    );
  }
  const tone = change.direction === betterDirection ? 'success' : 'danger';
  const color = betterDirection ? tones[tone].foreground : colors.textMuted;
  const Arrow = change.direction === 'up' ? ArrowUp : ArrowDown;
  return (
    <Row style={styles.change}>
      <Arrow size={12} strokeWidth={2.5} color={color} />
      <AppText variant="captionStrong" color={color}>
        {change.amount}
      </AppText>
    </Row>
  );
}

function describeMetric({ label, value, change }: Metric): string {
  const summary = `${label}: ${value === EMPTY_VALUE ? 'none' : value}`;
  if (!change) {
    return summary;
  }
  return `${summary}, ${change.direction ? `${change.direction} ${change.amount}` : 'no change'}`;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  third: { flexGrow: 1, flexBasis: '30%' },
  half: { flexGrow: 1, flexBasis: '45%' },
  card: { flexGrow: 1, padding: spacing.md, borderRadius: 20 },
  content: { gap: 2 },
  value: { lineHeight: typography.heading.lineHeight },
  change: { gap: 2 },
});
