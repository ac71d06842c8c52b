import { StyleSheet, View } from 'react-native';

import type { AnalyticsSummary } from '../../services/api/generated/endpoints.schemas';
import { radii, spacing } from '../../theme';
import { buildMetrics } from '../../utils/analyticsMetrics';
import { countDays, formatRange } from '../../utils/analyticsRange';
import { MODE_LABELS, SOURCE_LABELS } from '../../utils/deliveryLabels';
import { joinParts } from '../../utils/text';
import { AppText, Skeleton } from '../shared';
import { BreakdownCard } from './BreakdownCard';
import { MetricCard, MetricGrid } from './MetricGrid';
import { TrendChart } from './TrendChart';

const METRIC_COUNT = 6;

interface SummarySectionProps {
  summary: AnalyticsSummary;
}

export function SummarySection({ summary }: SummarySectionProps) {
  const metrics = buildMetrics(summary, summary.previous, summary.currency);
  const dayCount = countDays(summary);
  const comparison = dayCount === 1 ? 'vs the day before' : `vs the ${dayCount} days before`;

  return (
    <>
      <AppText variant="caption" isMuted style={styles.caption}>
        {joinParts(formatRange(summary), summary.previous.totalCount > 0 && comparison)}
      </AppText>
      <MetricGrid>
        {metrics.map(metric => (
          <MetricCard key={metric.label} metric={metric} />
        ))}
      </MetricGrid>
      <TrendChart key={`${summary.from}/${summary.to}`} summary={summary} />
      <BreakdownCard
        title="By mode"
        segments={summary.byMode.map(({ mode, totalCount }) => ({
          label: MODE_LABELS[mode],
          count: totalCount,
        }))}
      />
      <BreakdownCard
        title="By source"
        segments={summary.bySource.map(({ source, totalCount }) => ({
          label: SOURCE_LABELS[source],
          count: totalCount,
        }))}
      />
    </>
  );
}

export function SummarySkeleton() {
  return (
    <View style={styles.skeleton}>
      <View style={styles.caption}>
        <Skeleton width={200} height={16} />
      </View>
      <MetricGrid>
        {[...Array(METRIC_COUNT).keys()].map(index => (
          <Skeleton key={index} height={88} radius={20} />
        ))}
      </MetricGrid>
      <Skeleton height={256} radius={radii.card} />
      <Skeleton height={114} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginVertical: -spacing.xs, paddingHorizontal: spacing.xs },
  skeleton: { gap: spacing.md },
});
