import { useEffect, useEffectEvent, useRef } from 'react';

import type { Coordinates, EdgePadding, MapViewProps } from '../../services/map.types';

/** The two movements that each map implementation provides. */
export interface MapCamera {
  moveTo(center: Coordinates): void;
  fitTo(points: Coordinates[], edgePadding?: Partial<EdgePadding>): void;
}

/** Keeps a marker's disc and label inside the visible area. */
export const MARKER_MARGIN = 48;

export function getFullPadding(edgePadding: Partial<EdgePadding> = {}, margin = 0): EdgePadding {
  const { top = 0, right = 0, bottom = 0, left = 0 } = edgePadding;
  return { top: top + margin, right: right + margin, bottom: bottom + margin, left: left + margin };
}

export function resolveTileUrl(template: string, apiBaseUrl: string): string {
  return template.startsWith('/') ? `${apiBaseUrl}${template}` : template;
}

/**
 * Applies the `center` and `markers` props to `camera`, which is null until the map is ready.
 * Returns the function to call when the user has moved the map.
 */
export function useMapCamera(
  camera: MapCamera | null,
  { center, focus, markers = [], edgePadding, onCenterChange }: MapViewProps,
): (center: Coordinates) => void {
  const reportedCenter = useRef<Coordinates | null>(null);

  const updateCamera = useEffectEvent(() => {
    if (center === undefined) {
      const points = focus?.points ?? markers;
      if (points.length > 0) {
        camera?.fitTo(points, edgePadding);
      }
      return;
    }
    // A parent that stores the reported center passes it back. Moving to it would reset the zoom.
    if (center.lat !== reportedCenter.current?.lat || center.lng !== reportedCenter.current.lng) {
      reportedCenter.current = null;
      camera?.moveTo(center);
    }
  });

  // A courier's movement is left out, so that a poll does not undo the user's own panning.
  const cameraTarget = JSON.stringify(
    center
      ? [center.lat, center.lng]
      : [
          edgePadding,
          focus?.key ??
            markers.map(({ id, kind, lat, lng }) => (kind === 'courier' ? id : [lat, lng])),
        ],
  );
  useEffect(() => updateCamera(), [camera, cameraTarget]);

  return newCenter => {
    reportedCenter.current = newCenter;
    onCenterChange?.(newCenter);
  };
}
