import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapConfigQuery } from '../../hooks/useGeo';
import type { MapViewProps } from '../../services/map.types';
import { useServices } from '../../services/ServicesProvider';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { IconButton, TopBar } from '../shared';

interface LiveMapLayoutProps extends Pick<MapViewProps, 'markers' | 'line' | 'focus'> {
  onShowAll: () => void;
  /** The content of the bottom panel. */
  children: ReactNode;
}

export function LiveMapLayout({ onShowAll, children, ...mapProps }: LiveMapLayoutProps) {
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const tileSource = useMapConfigQuery().data;
  const [panelHeight, setPanelHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <MapView
        accessibilityLabel="Map of deliveries and riders"
        tileSource={tileSource}
        edgePadding={{ top: insets.top + sizes.touchTarget, bottom: panelHeight }}
        style={StyleSheet.absoluteFill}
        {...mapProps}
      />
      <View style={[styles.topBar, { paddingTop: insets.top }]}>
        <TopBar
          actions={<IconButton icon={Scan} accessibilityLabel="Show all" onPress={onShowAll} />}
        />
      </View>
      <View
        style={styles.panel}
        onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.panelContent,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.background },
  topBar: { pointerEvents: 'box-none' },
  panel: {
    maxHeight: '50%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  panelContent: {
    gap: spacing.md,
    paddingTop: spacing.lg + spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
