import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import { getMarkerSize, MapMarkerIcon } from '../map/MapMarkerIcon';

const STEM_HEIGHT = 22;
const DOT_SIZE = 10;
/** The marker's box is larger than its disc, so the stem reaches under it. */
const STEM_OVERLAP = 14;

/** A marker on a stem whose tip is the center of the parent view. */
export function CenterPin({ kind }: { kind: 'pickup' | 'dropOff' }) {
  const { height } = getMarkerSize({});
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={styles.dot} />
      <View style={styles.stem} />
      <View style={[styles.marker, { marginTop: -(height + STEM_HEIGHT - STEM_OVERLAP) }]}>
        <MapMarkerIcon kind={kind} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surfaceInverse,
  },
  stem: {
    position: 'absolute',
    top: '50%',
    width: 3,
    height: STEM_HEIGHT,
    marginTop: -STEM_HEIGHT,
    backgroundColor: colors.surfaceInverse,
  },
  marker: { position: 'absolute', top: '50%' },
});
