import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '../../theme';
import { AppText } from './AppText';

export interface ChipAppearance {
  label: string;
  tone: Tone;
}

interface ChipProps {
  label: string;
  tone?: Tone;
  hasDot?: boolean;
  icon?: LucideIcon;
}

export function Chip({ label, tone = 'neutral', hasDot = false, icon: Icon }: ChipProps) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: foreground }]} />}
      {Icon && <Icon size={13} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 26,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.chip,
  },
  dot: { width: 6, height: 6, borderRadius: radii.round },
});
