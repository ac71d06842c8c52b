import { StyleSheet, Text, View } from 'react-native';

import type { MapViewProps } from '../../services/map.types';
import { colors, radii, spacing, typography } from '../../theme';

type MapAttributionProps = Pick<MapViewProps, 'tileSource' | 'edgePadding'>;

export function MapAttribution({ tileSource, edgePadding }: MapAttributionProps) {
  if (!tileSource?.attribution) {
    return null;
  }
  return (
    <View style={[styles.container, { marginBottom: edgePadding?.bottom }]}>
      <Text style={styles.text} allowFontScaling={false}>
        {tileSource.attribution}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.xs,
    maxWidth: '70%',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
    opacity: 0.92,
    pointerEvents: 'none',
  },
  text: { ...typography.tabLabel, fontWeight: '400', color: colors.textMuted },
});
