import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';

import { InsightsSection } from '../../components/analytics/InsightsSection';
import { RangePicker } from '../../components/analytics/RangePicker';
import { SummarySection, SummarySkeleton } from '../../components/analytics/SummarySection';
import {
  Button,
  EmptyState,
  IconButton,
  QueryView,
  ScrollScreen,
  Skeleton,
  TabTitle,
} from '../../components/shared';
import { useAnalyticsQuery, useExportMutation, useInsightsQuery } from '../../hooks/useAnalytics';
import { useHasPermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import type { AnalyticsSummary } from '../../services/api/generated/endpoints.schemas';
import { radii } from '../../theme';
import { formatRange, type RangeSelection } from '../../utils/analyticsRange';
import { formatCount } from '../../utils/text';
import { showToast } from '../../utils/toast';

// The file passes through the phone's memory, at about 350 bytes a row.
const MAX_EXPORT_ROW_COUNT = 100_000;

interface ExportButtonProps {
  summary: AnalyticsSummary | undefined;
}

export function AnalyticsScreen() {
  const navigation = useAppNavigation();
  const canCreateDelivery = useHasPermission('deliveries:write');
  const [selection, setSelection] = useState<RangeSelection>('week');
  const summaryQuery = useAnalyticsQuery(selection);
  const insightsQuery = useInsightsQuery(selection);

  return (
    <ScrollScreen
      header={<TabTitle title="Analytics" actions={<ExportButton summary={summaryQuery.data} />} />}
      onRefresh={() => Promise.all([summaryQuery.refetch(), insightsQuery.refetch()])}
    >
      <RangePicker selection={selection} onChange={setSelection} />
      <QueryView query={summaryQuery} skeleton={<SummarySkeleton />}>
        {summary =>
          summary.totalCount === 0 ? (
            <EmptyState
              icon={ChartLine}
              title="No deliveries in this range"
              message={`There are no results for ${formatRange(summary)}. Try another range.`}
            >
              {canCreateDelivery && (
                <Button
                  label="Create delivery"
                  variant="secondary"
                  requiresNetwork
                  onPress={() => navigation.navigate('DeliveryForm')}
                />
              )}
            </EmptyState>
          ) : (
            <>
              <SummarySection summary={summary} />
              <QueryView
                query={insightsQuery}
                hidesStaleNotice={!insightsQuery.error || !!summaryQuery.error}
                skeleton={<Skeleton height={180} radius={radii.card} />}
              >
                {insights => <InsightsSection insights={insights} rangeStart={summary.from} />}
              </QueryView>
            </>
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}

function ExportButton({ summary }: ExportButtonProps) {
  const exportCsv = useExportMutation();

  const startExport = () => {
    if (!summary) {
      return;
    }
    if (summary.totalCount > MAX_EXPORT_ROW_COUNT) {
      const limit = formatCount(MAX_EXPORT_ROW_COUNT);
      showToast(`An export holds up to ${limit} deliveries. Pick a shorter range.`, 'danger');
      return;
    }
    exportCsv.mutate(summary);
  };

  return (
    <IconButton
      icon={Download}
      accessibilityLabel="Export CSV"
      requiresNetwork
      isDisabled={!summary?.totalCount}
      isLoading={exportCsv.isPending}
      onPress={startExport}
    />
  );
}
