import type {
  DeliveryResponse,
  LocationResponse,
} from '../../services/api/generated/endpoints.schemas';
import type { MapMarker } from '../../services/map.types';
import { colors, tones } from '../../theme';
import { formatReference } from '../../utils/deliveryLabels';
import { getDelayMs } from '../../utils/deliveryTiming';
import {
  describePositionAge,
  getDropOff,
  hasRecentPosition,
  needsAssignee,
  type Assignee,
} from '../../utils/liveMap';
import { getFirstName, getInitials, joinParts } from '../../utils/text';
import { formatDuration, getEpochMs } from '../../utils/time';

/** Each marker is a native view, so their number is bounded. */
export const MAX_DELIVERY_MARKER_COUNT = 100;

interface MarkerSources {
  locations: LocationResponse[];
  deliveries: DeliveryResponse[];
  assignees: Assignee[];
  /** These get a full marker with a label. The others are compact, so that few overlap. */
  selectedIds: (string | undefined)[];
  now: number;
  onSelect: (id: string) => void;
}

function getDropOffColor(delivery: DeliveryResponse, now: number): string {
  if (getDelayMs(delivery, now) > 0) {
    return tones.danger.foreground;
  }
  return needsAssignee(delivery, now) ? tones.info.foreground : tones.success.foreground;
}

function buildPickupMarker({ id, label, lat, lng }: LocationResponse): MapMarker {
  return { id, kind: 'pickup', lat, lng, accessibilityLabel: `Pickup: ${label}` };
}

function buildDropOffMarker(
  delivery: DeliveryResponse,
  { selectedIds, now, onSelect }: MarkerSources,
): MapMarker {
  const reference = formatReference(delivery.reference);
  const marker: MapMarker = {
    id: delivery.id,
    kind: 'dropOff',
    ...getDropOff(delivery),
    accessibilityLabel: `${reference}, ${delivery.customerName}`,
    onPress: () => onSelect(delivery.id),
  };
  return selectedIds.includes(delivery.id)
    ? { ...marker, label: reference }
    : { ...marker, compact: { color: getDropOffColor(delivery, now) } };
}

function buildAssigneeMarker(
  assignee: Assignee,
  { selectedIds, now, onSelect }: MarkerSources,
): MapMarker | null {
  const { id, name, position } = assignee;
  if (!position) {
    return null;
  }
  const age = formatDuration(Math.max(now - getEpochMs(position.seenAt), 0));
  const marker: MapMarker = {
    id,
    kind: 'courier',
    lat: position.lat,
    lng: position.lng,
    accessibilityLabel: `${name}, ${describePositionAge(assignee, now)}`,
    onPress: () => onSelect(id),
  };
  if (selectedIds.includes(id)) {
    return { ...marker, label: joinParts(getFirstName(name), age) };
  }
  const initials = getInitials(name);
  return hasRecentPosition(assignee, now)
    ? { ...marker, compact: { color: colors.primary, initials } }
    : { ...marker, compact: { color: colors.textMuted, initials }, label: age };
}

export function buildMarkers(sources: MarkerSources): MapMarker[] {
  const { locations, deliveries, assignees } = sources;
  return [
    ...locations.map(buildPickupMarker),
    ...deliveries
      .slice(0, MAX_DELIVERY_MARKER_COUNT)
      .map(delivery => buildDropOffMarker(delivery, sources)),
    ...assignees.flatMap(assignee => buildAssigneeMarker(assignee, sources) ?? []),
  ];
}
