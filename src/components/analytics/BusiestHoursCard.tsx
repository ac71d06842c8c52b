import { StyleSheet, View } from 'react-native';

import type { HourCount } from '../../services/api/generated/endpoints.schemas';
import { colors, spacing } from '../../theme';
import { formatQuantity } from '../../utils/text';
import { AppText } from '../shared';
import { AnalyticsCard } from './AnalyticsCard';

const BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const AXIS_HOURS = [0, 6, 12, 18];

interface BusiestHoursCardProps {
  hours: HourCount[];
}

export function BusiestHoursCard({ hours }: BusiestHoursCardProps) {
  const peak = hours.reduce((busiest, item) =>
    item.totalCount > busiest.totalCount ? item : busiest,
  );
  const getBarStyle = ({ totalCount }: HourCount) => {
    const fillColor = totalCount === peak.totalCount ? colors.brand : colors.brandWash;
    return totalCount === 0
      ? { height: MIN_BAR_HEIGHT, backgroundColor: colors.divider }
      : {
          height: Math.max((totalCount / peak.totalCount) * BAR_HEIGHT, MIN_BAR_HEIGHT),
          backgroundColor: fillColor,
        };
  };

  return (
    <AnalyticsCard title="Busiest hours">
      <AppText isMuted style={styles.readout}>
        {`Peak ${formatHour(peak.hour)}–${formatHour(peak.hour + 1)} · `}
        <AppText variant="bodyStrong">
          {formatQuantity(peak.totalCount, 'delivery', 'deliveries')}
        </AppText>
      </AppText>
      <View aria-hidden style={styles.chart}>
        <View style={styles.bars}>
          {hours.map(item => (
            <View key={item.hour} style={[styles.bar, getBarStyle(item)]} />
          ))}
        </View>
        <View style={styles.axis}>
          {AXIS_HOURS.map(hour => (
            <AppText key={hour} variant="caption" isMuted style={styles.axisLabel}>
              {formatHour(hour)}
            </AppText>
          ))}
        </View>
      </View>
    </AnalyticsCard>
  );
}

function formatHour(hour: number): string {
  return `${String(hour % 24).padStart(2, '0')}:00`;
}

const styles = StyleSheet.create({
  readout: { marginTop: -spacing.sm },
  chart: { gap: spacing.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: BAR_HEIGHT },
  bar: { flex: 1, borderRadius: 3 },
  axis: { flexDirection: 'row' },
  axisLabel: { flex: 1 },
});
