import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1; values outside are clamped. */
  ratio: number;
  accessibilityLabel: string;
  color?: string;
}

export function ProgressBar({ ratio, accessibilityLabel, color = colors.brand }: ProgressBarProps) {
  const percent = Math.min(Math.max(ratio, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      {percent > 0 && (
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.round, backgroundColor: colors.divider },
  fill: { height: 8, minWidth: 8, borderRadius: radii.round },
});
