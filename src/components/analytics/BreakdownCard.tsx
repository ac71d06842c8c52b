import { StyleSheet, View } from 'react-native';

import { colors, radii, tones, type Tone } from '../../theme';
import { formatCount } from '../../utils/text';
import { Chip, Row } from '../shared';
import { AnalyticsCard } from './AnalyticsCard';

const SEGMENT_TONES: Tone[] = ['accent', 'info', 'violet'];

interface BreakdownCardProps {
  title: string;
  segments: { label: string; count: number }[];
}

export function BreakdownCard({ title, segments }: BreakdownCardProps) {
  const tonedSegments = segments.map((segment, index) => ({
    ...segment,
    tone: SEGMENT_TONES[index] ?? 'neutral',
  }));
  return (
    <AnalyticsCard title={title}>
      <View aria-hidden style={styles.bar}>
        {tonedSegments
          .filter(segment => segment.count > 0)
          .map(({ label, count, tone }) => (
            <View
              key={label}
              style={[styles.segment, { flexGrow: count, backgroundColor: getFillColor(tone) }]}
            />
          ))}
      </View>
      <Row isSpread wraps>
        {tonedSegments.map(({ label, count, tone }) => (
          <Chip key={label} hasDot tone={tone} label={`${label} ${formatCount(count)}`} />
        ))}
      </Row>
    </AnalyticsCard>
  );
}

function getFillColor(tone: Tone): string {
  return tone === 'accent' ? colors.brand : tones[tone].foreground;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, overflow: 'hidden', borderRadius: radii.round },
  segment: { minWidth: 4 },
});
