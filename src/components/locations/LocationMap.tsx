import { StyleSheet, View } from 'react-native';

import { useMapConfigQuery } from '../../hooks/useGeo';
import { useServices } from '../../services/ServicesProvider';
import { radii } from '../../theme';
import type { PinnedAddress } from '../geo/AddressPicker';

/** Illustrates an address that is also shown as text, so screen readers and touches skip it. */
export function LocationMap({ address, lat, lng }: PinnedAddress) {
  const { MapView } = useServices();
  return (
    <View aria-hidden style={styles.frame}>
      <MapView
        accessibilityLabel={`Map of ${address}`}
        tileSource={useMapConfigQuery().data}
        center={{ lat, lng }}
        markers={[{ id: 'pickup', kind: 'pickup', accessibilityLabel: 'Pickup', lat, lng }]}
        isInteractive={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 140, borderRadius: radii.input, overflow: 'hidden', pointerEvents: 'none' },
});
