import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EdgePadding } from '../../../services/map.types';
import { colors, radii, shadows, spacing } from '../../../theme';
import { TopBar } from '../../shared';

const MAP_HEIGHT_RATIO = 0.42;
const TOP_BAR_HEIGHT = 60;

interface MapSheetLayoutProps {
  /** Appears in the top bar once the sheet has covered the map. */
  title?: string;
  renderMap?: (edgePadding: Partial<EdgePadding>) => ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A map with a sheet that scrolls up over it. */
export function MapSheetLayout({
  title,
  renderMap,
  actions,
  footer,
  children,
}: MapSheetLayoutProps) {
  const insets = useSafeAreaInsets();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const [isMapCovered, setIsMapCovered] = useState(false);
  const coveringOffset = mapHeight - radii.sheet - insets.top - TOP_BAR_HEIGHT;

  return (
    <View style={styles.screen}>
      <View style={[styles.topBar, isMapCovered && styles.solidTopBar, { paddingTop: insets.top }]}>
        <TopBar title={isMapCovered ? title : undefined} actions={actions} />
      </View>
      <ScrollView
        bounces={false}
        // A sheet among the children inherits this. Without it, its first tap only hides the keyboard.
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={event => setIsMapCovered(event.nativeEvent.contentOffset.y > coveringOffset)}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.map, { height: mapHeight }]}>
          {renderMap?.({ top: insets.top + spacing.xxl, bottom: radii.sheet })}
        </View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          {children}
        </View>
      </ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  topBar: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1, pointerEvents: 'box-none' },
  solidTopBar: { backgroundColor: colors.surface, boxShadow: shadows.card, pointerEvents: 'auto' },
  content: { flexGrow: 1 },
  map: { backgroundColor: colors.divider },
  sheet: {
    flexGrow: 1,
    gap: spacing.lg,
    marginTop: -radii.sheet,
    paddingTop: 20,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
