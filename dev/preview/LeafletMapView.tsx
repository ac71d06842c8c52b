import L from 'leaflet';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

import { MapAttribution } from '../../src/components/map/MapAttribution';
import {
  getFullPadding,
  MARKER_MARGIN,
  resolveTileUrl,
  useMapCamera,
  type MapCamera,
} from '../../src/components/map/mapCamera';
import {
  getMarkerSize,
  getMarkerZIndex,
  MapMarkerIcon,
} from '../../src/components/map/MapMarkerIcon';
import type { MapMarker, MapViewProps } from '../../src/services/map.types';
import { useServices } from '../../src/services/ServicesProvider';
import { colors } from '../../src/theme';

const STREET_ZOOM = 17;
const MAX_FIT_ZOOM = 16;

function LeafletMarker({ map, marker }: { map: L.Map; marker: MapMarker }) {
  const [element] = useState(() => document.createElement('div'));
  const { lat, lng, kind, label, compact, accessibilityLabel, onPress } = marker;
  const { width, height } = getMarkerSize(marker);
  const zIndex = getMarkerZIndex(marker);

  useEffect(() => {
    const layer = L.marker([lat, lng], {
      icon: L.divIcon({ html: element, className: '', iconSize: [width, height] }),
      keyboard: false,
      zIndexOffset: zIndex * 1000,
    }).addTo(map);
    return () => void layer.remove();
  }, [map, element, lat, lng, width, height, zIndex]);

  return createPortal(
    <div role={onPress ? 'button' : 'img'} aria-label={accessibilityLabel} onClick={onPress}>
      <MapMarkerIcon kind={kind} label={label} compact={compact} />
    </div>,
    element,
  );
}

export function LeafletMapView(props: MapViewProps) {
  const { accessibilityLabel, tileSource, markers = [], line, edgePadding, style } = props;
  const { isInteractive = true } = props;
  const { apiBaseUrl } = useServices();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const isMovedByCamera = useRef(false);

  const camera = useMemo<MapCamera | null>(() => {
    if (map === null || !hasLayout) {
      return null;
    }
    const applyMove = (move: () => void) => {
      isMovedByCamera.current = true;
      map.invalidateSize();
      move();
      isMovedByCamera.current = false;
    };
    return {
      moveTo: center => applyMove(() => map.setView(center, STREET_ZOOM, { animate: false })),
      fitTo: (points, padding) => {
        const { top, right, bottom, left } = getFullPadding(padding, MARKER_MARGIN);
        applyMove(() =>
          map.fitBounds(L.latLngBounds(points), {
            paddingTopLeft: [left, top],
            paddingBottomRight: [right, bottom],
            maxZoom: MAX_FIT_ZOOM,
            animate: false,
          }),
        );
      },
    };
  }, [map, hasLayout]);
  const reportCenter = useMapCamera(camera, props);

  const handleMoveEnd = useEffectEvent((movedMap: L.Map) => {
    if (!isMovedByCamera.current) {
      const { lat, lng } = movedMap.getCenter();
      reportCenter({ lat, lng });
    }
  });

  useEffect(() => {
    const newMap = L.map(containerRef.current!, {
      center: [0, 0],
      zoom: 2,
      zoomSnap: 0.25,
      zoomControl: false,
      attributionControl: false,
      fadeAnimation: false,
      trackResize: false,
      keyboard: false,
    });
    newMap.on('moveend', () => handleMoveEnd(newMap));
    setMap(newMap);
    return () => void newMap.remove();
  }, []);

  const { tileUrlTemplate, maxZoom } = tileSource ?? {};
  useEffect(() => {
    if (map === null || !tileUrlTemplate) {
      return;
    }
    const url = resolveTileUrl(tileUrlTemplate, apiBaseUrl);
    const layer = L.tileLayer(url, { maxNativeZoom: maxZoom }).addTo(map);
    return () => void layer.remove();
  }, [map, tileUrlTemplate, maxZoom, apiBaseUrl]);

  useEffect(() => {
    if (map === null || line === undefined) {
      return;
    }
    const layer = L.polyline(line, { color: colors.brand, weight: 3, dashArray: '3 8' }).addTo(map);
    return () => void layer.remove();
  }, [map, line]);

  const handleLayout = () => {
    isMovedByCamera.current = true;
    map?.invalidateSize();
    isMovedByCamera.current = false;
    setHasLayout(true);
  };

  return (
    <View style={[styles.container, style]} onLayout={handleLayout}>
      <div
        ref={containerRef}
        role="group"
        aria-label={accessibilityLabel}
        data-interactive={isInteractive}
      />
      {map && markers.map(marker => <LeafletMarker key={marker.id} map={map} marker={marker} />)}
      <MapAttribution tileSource={tileSource} edgePadding={edgePadding} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
