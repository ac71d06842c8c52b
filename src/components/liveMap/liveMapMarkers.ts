import type {
  DeliveryResponse,
  LocationResponse,
} from '../../services/api/generated/endpoints.schemas';
import type { MapMarker } from '../../services/map.types';
import { formatReference } from '../../utils/deliveryLabels';
import { describePositionAge, getDropOff, type Assignee } from '../../utils/liveMap';
import { getFirstName, joinParts } from '../../utils/text';
import { formatDuration, getEpochMs, MINUTE_MS } from '../../utils/time';

/** Each marker is a native view, and more of them make panning stutter. */
export const MAX_DELIVERY_MARKER_COUNT = 100;

interface MarkerSources {
  locations: LocationResponse[];
  deliveries: DeliveryResponse[];
  assignees: Assignee[];
  now: number;
  onSelect: (id: string) => void;
}

function formatMarkerAge(seenAt: string, now: number): string {
  const ageMs = now - getEpochMs(seenAt);
  return ageMs < MINUTE_MS ? 'now' : formatDuration(ageMs);
}

export function buildMarkers({ locations, deliveries, assignees, now, onSelect }: MarkerSources) {
  const pickupMarkers = locations.map(({ id, label, lat, lng }): MapMarker => ({
    id,
    kind: 'pickup',
    lat,
    lng,
    accessibilityLabel: `Pickup: ${label}`,
  }));
  const dropOffMarkers = deliveries
    .slice(0, MAX_DELIVERY_MARKER_COUNT)
    .map((delivery): MapMarker => ({
      id: delivery.id,
      kind: 'dropOff',
      ...getDropOff(delivery),
      label: formatReference(delivery.reference),
      accessibilityLabel: `${formatReference(delivery.reference)}, ${delivery.customerName}`,
      onPress: () => onSelect(delivery.id),
    }));
  const assigneeMarkers = assignees.flatMap((assignee): MapMarker[] => {
    const { id, name, position } = assignee;
    if (!position) {
      return [];
    }
    return [
      {
        id,
        kind: 'courier',
        lat: position.lat,
        lng: position.lng,
        label: joinParts(getFirstName(name), formatMarkerAge(position.seenAt, now)),
        accessibilityLabel: `${name}, ${describePositionAge(assignee, now)}`,
        onPress: () => onSelect(id),
      },
    ];
  });
  return [...pickupMarkers, ...dropOffMarkers, ...assigneeMarkers];
}
