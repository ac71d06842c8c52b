import { StyleSheet, Text, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing, typography } from '../../theme';

interface CompactMarkerIconProps {
  color: string;
  initials?: string;
  label?: string;
}

export function getCompactMarkerSize(label: string | undefined): { width: number; height: number } {
  const side = label === undefined ? sizes.touchTarget : 62;
  return { width: side, height: side };
}

export function CompactMarkerIcon({ color, initials, label }: CompactMarkerIconProps) {
  const discSize = initials ? 30 : 18;
  return (
    <View style={[styles.box, getCompactMarkerSize(label)]}>
      <View style={[styles.disc, { width: discSize, height: discSize, backgroundColor: color }]}>
        <Text style={styles.initials} allowFontScaling={false}>
          {initials}
        </Text>
      </View>
      {label !== undefined && (
        <View style={styles.labelPill}>
          <Text style={styles.label} numberOfLines={1} allowFontScaling={false}>
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    boxShadow: shadows.control,
  },
  initials: { ...typography.tabLabel, color: colors.textInverse },
  labelPill: {
    position: 'absolute',
    bottom: 3,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  label: { ...typography.tabLabel, color: colors.textMuted },
});
