import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { useTimeZone } from '../../hooks/useSession';
import type { AnalyticsSummary, SeriesPoint } from '../../services/api/generated/endpoints.schemas';
import { colors, spacing } from '../../theme';
import { formatCount, formatQuantity } from '../../utils/text';
import { formatLocalDate, formatTime } from '../../utils/time';
import { AppText } from '../shared';
import { AnalyticsCard } from './AnalyticsCard';

const CHART_HEIGHT = 180;
// On each side: the screen's padding, the card's border, and the half of its padding that is kept.
const HORIZONTAL_INSET = 2 * (spacing.lg + spacing.sm + 1);
// The axis has about four steps, and a lower maximum would put them between whole numbers.
const MIN_AXIS_MAXIMUM = 4;
const MAX_WEEKDAY_LABEL_COUNT = 7;
const MAX_DAY_LABEL_COUNT = 180;

const CHART_THEME = {
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.divider,
  axis: colors.divider,
  text: colors.text,
  mutedText: colors.textMuted,
  series: [colors.brand],
  typography: { axisLabelSize: 11 },
};

interface TrendChartProps {
  summary: AnalyticsSummary;
}

export function TrendChart({ summary: { series, interval } }: TrendChartProps) {
  const timeZone = useTimeZone();
  const { width } = useWindowDimensions();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);

  const counts = series.map(point => point.totalCount);
  const peakCount = Math.max(...counts);
  const selectedIndex = touchedIndex ?? counts.lastIndexOf(peakCount);
  const selectedPoint = series[selectedIndex];
  const isHourly = interval === 'hour';
  const isLongRange = series.length > MAX_DAY_LABEL_COUNT;
  const title = isHourly ? 'Deliveries per hour' : 'Deliveries per day';

  // `startsAt` has the partner's offset, so its first ten characters are the local date.
  const formatPoint = (point: SeriesPoint, datePattern: string) =>
    isHourly
      ? formatTime(point.startsAt, timeZone)
      : formatLocalDate(point.startsAt.slice(0, 10), datePattern);
  const axisPattern = getAxisPattern(series.length);
  const axisLabels = new Map(
    series.map(point => [point.startsAt, formatPoint(point, axisPattern)]),
  );

  return (
    <AnalyticsCard title={title}>
      {selectedPoint && (
        <AppText aria-live="polite" isMuted style={styles.readout}>
          {`${formatPoint(selectedPoint, isLongRange ? 'd MMM yyyy' : 'EEE d MMM')} · `}
          <AppText variant="bodyStrong">
            {formatQuantity(selectedPoint.totalCount, 'delivery', 'deliveries')}
          </AppText>
          {` · ${formatCount(selectedPoint.completedCount)}\u00A0completed`}
        </AppText>
      )}
      <View style={styles.chart}>
        <LineChart
          testID="trend-chart"
          accessibilityLabel={`${title}, at most ${formatCount(peakCount)}`}
          data={series.map(({ startsAt, totalCount }) => ({ startsAt, totalCount }))}
          xKey="startsAt"
          series={[
            { yKey: 'totalCount', label: 'Deliveries', strokeWidth: isLongRange ? 1.5 : 2.5 },
          ]}
          width={width - HORIZONTAL_INSET}
          height={CHART_HEIGHT}
          theme={CHART_THEME}
          curve="monotone"
          area
          areaFill={{ fromOpacity: 0.24, toOpacity: 0 }}
          showDots={false}
          showHorizontalGridLines
          legend={false}
          labelStrategy="skip"
          labelMinGap={spacing.md}
          yDomain={{ min: 0, max: Math.max(peakCount, MIN_AXIS_MAXIMUM), nice: true }}
          formatXLabel={startsAt => axisLabels.get(String(startsAt)) ?? ''}
          formatYLabel={formatCount}
          selectedIndex={selectedIndex}
          activeDot={{ radius: 5, fill: colors.surface, stroke: colors.brand, strokeWidth: 2.5 }}
          crosshair={{ color: colors.brand, opacity: 0.3, strokeDasharray: [3, 4] }}
          interaction={{
            // Scrubbing would keep a drag that starts on the chart from scrolling the screen.
            mode: 'tap',
            deselectOnOutsidePress: false,
            onSelect: event => setTouchedIndex(event.index),
          }}
        />
      </View>
    </AnalyticsCard>
  );
}

function getAxisPattern(dayCount: number): string {
  if (dayCount <= MAX_WEEKDAY_LABEL_COUNT) {
    return 'EEE';
  }
  return dayCount <= MAX_DAY_LABEL_COUNT ? 'd MMM' : 'MMM yyyy';
}

const styles = StyleSheet.create({
  readout: { marginTop: -spacing.sm },
  chart: { margin: -spacing.sm },
});
