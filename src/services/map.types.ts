import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinates {
  lat: number;
  lng: number;
}

export type MapMarkerKind = 'pickup' | 'dropOff' | 'courier';

export interface MapMarker extends Coordinates {
  id: string;
  kind: MapMarkerKind;
  accessibilityLabel: string;
  /** Short caption under the marker, such as a rider's name or a reference. */
  label?: string;
  /** Draws a small disc in place of the icon, for a map with many markers. */
  compact?: { color: string; initials?: string };
  onPress?: () => void;
}

/** The response of `GET /geo/map`. */
export interface MapTileSource {
  /** Absolute, or relative to the API. Null draws a neutral grid. */
  tileUrlTemplate: string | null;
  attribution: string;
  minZoom: number;
  maxZoom: number;
  tileSize: number;
}

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewProps {
  accessibilityLabel: string;
  /** Undefined while it loads, which draws the neutral grid. */
  tileSource: MapTileSource | undefined;
  markers?: MapMarker[];
  /** Points joined by a dashed line. */
  line?: Coordinates[];
  /**
   * The map moves here, at street level, whenever the value changes. Without it, the map fits
   * `markers` whenever one is added or removed.
   */
  center?: Coordinates;
  /** Fitted in place of `markers`, and only when `key` changes. */
  focus?: { key: string; points: Coordinates[] };
  /** Area covered by other views. Fitted markers and the attribution stay clear of it. */
  edgePadding?: Partial<EdgePadding>;
  /** False turns off panning and zooming, for a map inside a scrolling view. Defaults to true. */
  isInteractive?: boolean;
  /** Called with the center of the view after the user has moved the map. */
  onCenterChange?: (center: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}
