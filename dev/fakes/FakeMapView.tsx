import { Pressable, Text, View } from 'react-native';

import type { MapViewProps } from '../../src/services/map.types';

/** Lists the markers. A test moves the map with `fireEvent(map, 'centerChange', {lat, lng})`. */
export function FakeMapView({ accessibilityLabel, markers = [], style }: MapViewProps) {
  return (
    <View accessibilityLabel={accessibilityLabel} style={style}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          <Text>{marker.label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
