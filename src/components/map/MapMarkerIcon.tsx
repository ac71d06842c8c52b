import Bike from 'lucide-react-native/icons/bike';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet, Text, View } from 'react-native';

import type { MapMarker } from '../../services/map.types';
import { colors, radii, shadows, spacing, tones, typography } from '../../theme';
import { CompactMarkerIcon, getCompactMarkerSize } from './CompactMarkerIcon';

type MapMarkerIconProps = Pick<MapMarker, 'kind' | 'label' | 'compact'>;

const DISC_SIZE = 38;
const HALO_SIZE = 60;
const LABELLED_SIZE = { width: 132, height: 88 };

const MARKER_STYLES = {
  pickup: { Icon: Store, color: colors.surfaceInverse, zIndex: 1 },
  dropOff: { Icon: MapPin, color: tones.success.foreground, zIndex: 2 },
  courier: { Icon: Bike, color: colors.primary, zIndex: 3 },
} as const;

/** A labelled full marker lies above all others. */
export function getMarkerZIndex({ kind, label, compact }: MapMarkerIconProps): number {
  const isProminent = label !== undefined && !compact;
  return MARKER_STYLES[kind].zIndex + (isProminent ? Object.keys(MARKER_STYLES).length : 0);
}

/** The disc is at the center of this box, so a map anchors the marker at its center. */
export function getMarkerSize({ label, compact }: Pick<MapMarker, 'label' | 'compact'>): {
  width: number;
  height: number;
} {
  if (compact) {
    return getCompactMarkerSize(label);
  }
  return label === undefined ? { width: HALO_SIZE, height: HALO_SIZE } : LABELLED_SIZE;
}

export function MapMarkerIcon({ kind, label, compact }: MapMarkerIconProps) {
  if (compact) {
    return <CompactMarkerIcon label={label} {...compact} />;
  }
  const { Icon, color } = MARKER_STYLES[kind];
  return (
    <View style={[styles.box, getMarkerSize({ label })]}>
      {kind === 'courier' && <View style={styles.halo} />}
      <View style={[styles.disc, { backgroundColor: color }]}>
        <Icon size={18} color={colors.textInverse} />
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
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
    opacity: 0.22,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.surface,
    boxShadow: shadows.control,
  },
  labelPill: {
    position: 'absolute',
    bottom: 3,
    maxWidth: LABELLED_SIZE.width - spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  label: { ...typography.captionStrong, color: colors.text },
});
