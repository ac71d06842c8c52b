import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useMapConfigQuery } from '../../../hooks/useGeo';
import type {
  CourierPosition,
  DeliveryResponse,
} from '../../../services/api/generated/endpoints.schemas';
import type { EdgePadding, MapMarker } from '../../../services/map.types';
import { useServices } from '../../../services/ServicesProvider';
import { getAssigneeName } from '../../../utils/deliveryTiming';

interface DeliveryMapProps {
  delivery: DeliveryResponse;
  position: CourierPosition | undefined;
  edgePadding: Partial<EdgePadding>;
}

export function DeliveryMap({ delivery, position, edgePadding }: DeliveryMapProps) {
  const { MapView } = useServices();
  const tileSource = useMapConfigQuery().data;

  const markers = useMemo(() => {
    const courierMarkers: MapMarker[] = position
      ? [
          {
            id: 'courier',
            kind: 'courier',
            lat: position.lat,
            lng: position.lng,
            accessibilityLabel: `Position of ${getAssigneeName(delivery)}`,
          },
        ]
      : [];
    const pickup: MapMarker = {
      id: 'pickup',
      kind: 'pickup',
      lat: delivery.pickupLat,
      lng: delivery.pickupLng,
      accessibilityLabel: `Pickup: ${delivery.pickupLabel}`,
    };
    const dropOff: MapMarker = {
      id: 'dropOff',
      kind: 'dropOff',
      lat: delivery.dropLat,
      lng: delivery.dropLng,
      accessibilityLabel: `Drop-off: ${delivery.dropAddress}`,
    };
    // The line follows this order: the courier is ahead of the pickup until the parcel is collected.
    return delivery.pickedUpAt
      ? [pickup, ...courierMarkers, dropOff]
      : [...courierMarkers, pickup, dropOff];
  }, [delivery, position]);
  const line = useMemo(() => markers.map(({ lat, lng }) => ({ lat, lng })), [markers]);

  return (
    <MapView
      accessibilityLabel="Delivery map"
      tileSource={tileSource}
      markers={markers}
      line={line}
      edgePadding={edgePadding}
      style={StyleSheet.absoluteFill}
    />
  );
}
