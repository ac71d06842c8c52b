import { useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, UrlTile, type LatLng, type Region } from 'react-native-maps';

import { MapAttribution } from '../../components/map/MapAttribution';
import {
  getFullPadding,
  MARKER_MARGIN,
  resolveTileUrl,
  useMapCamera,
  type MapCamera,
} from '../../components/map/mapCamera';
import { getMarkerZIndex, MapMarkerIcon } from '../../components/map/MapMarkerIcon';
import { colors } from '../../theme';
import type { Coordinates, MapViewProps } from '../map.types';
import { useServices } from '../ServicesProvider';

/** About 300 m from the top of the view to its bottom. */
const STREET_SPAN_DEGREES = 0.003;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DASH_PATTERN = [3, 8];

// Apple Maps has no blank map type, so this image covers it. Google Maps draws its own grid.
const GRID_TILE_URL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAABlBMVEXh5evx8/ZGfAPOAAAAPUlEQVRo3u3YoREAAAgDMTZndNBgULi8610maMRV1mxvAAAAAAAAAAAAAACAA/gfAAAAAAAAAAAAAAB4Bg3cX6QDH4fQxQAAAABJRU5ErkJggg==';

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Adds points around the first one, so that close markers are not fitted at the maximum zoom. */
function addMinimumSpan(points: Coordinates[]): Coordinates[] {
  const { lat, lng } = points[0];
  const offset = STREET_SPAN_DEGREES / 2;
  return [...points, { lat: lat - offset, lng }, { lat: lat + offset, lng }];
}

function MapTiles({ tileSource }: Pick<MapViewProps, 'tileSource'>) {
  const { apiBaseUrl } = useServices();
  if (tileSource?.tileUrlTemplate) {
    return (
      <UrlTile
        key="tiles"
        urlTemplate={resolveTileUrl(tileSource.tileUrlTemplate, apiBaseUrl)}
        maximumNativeZ={tileSource.maxZoom}
        tileSize={tileSource.tileSize}
        shouldReplaceMapContent
        zIndex={-1}
      />
    );
  }
  return Platform.OS === 'ios' ? (
    <UrlTile key="grid" urlTemplate={GRID_TILE_URL} shouldReplaceMapContent />
  ) : null;
}

export function NativeMapView(props: MapViewProps) {
  const { accessibilityLabel, tileSource, markers = [], line, center, edgePadding, style } = props;
  const { isInteractive = true } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  // Google Maps throws when it fits bounds into a view that has no size yet.
  const [hasLayout, setHasLayout] = useState(false);
  // Apple Maps does not report whether a gesture caused a region change.
  const wasTouched = useRef(false);

  const camera = useMemo<MapCamera>(
    () => ({
      moveTo(point) {
        wasTouched.current = false;
        const span = { latitudeDelta: STREET_SPAN_DEGREES, longitudeDelta: STREET_SPAN_DEGREES };
        mapRef.current?.animateToRegion({ ...toLatLng(point), ...span }, 0);
      },
      fitTo(points) {
        wasTouched.current = false;
        mapRef.current?.fitToCoordinates(addMinimumSpan(points).map(toLatLng), {
          // Both map SDKs add `mapPadding` to this margin.
          edgePadding: getFullPadding({}, MARKER_MARGIN),
          animated: false,
        });
      },
    }),
    [],
  );
  const reportCenter = useMapCamera(isReady && hasLayout ? camera : null, props);

  const handleRegionChange = ({ latitude, longitude }: Region) => {
    if (wasTouched.current) {
      reportCenter({ lat: latitude, lng: longitude });
    }
  };

  return (
    <View style={[styles.container, style]} onTouchStart={() => (wasTouched.current = true)}>
      <MapView
        ref={mapRef}
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        // Padding shifts the camera's center, which has to stay under a picker's fixed pin.
        mapPadding={getFullPadding(center ? {} : edgePadding)}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onLayout={() => setHasLayout(true)}
        onRegionChangeComplete={handleRegionChange}
      >
        <MapTiles tileSource={tileSource} />
        {line && (
          <Polyline
            coordinates={line.map(toLatLng)}
            strokeColor={colors.brand}
            strokeWidth={3}
            lineDashPattern={DASH_PATTERN}
          />
        )}
        {markers.map(marker => (
          <Marker
            key={marker.id}
            coordinate={toLatLng(marker)}
            anchor={CENTER_ANCHOR}
            zIndex={getMarkerZIndex(marker)}
            accessibilityLabel={marker.accessibilityLabel}
            onPress={marker.onPress}
          >
            <MapMarkerIcon kind={marker.kind} label={marker.label} compact={marker.compact} />
          </Marker>
        ))}
      </MapView>
      <MapAttribution tileSource={tileSource} edgePadding={edgePadding} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: colors.divider },
});
