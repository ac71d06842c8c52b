import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import {
  getAddressAtPoint,
  getMapConfig,
  searchAddresses,
} from '../services/api/generated/endpoints';
import type { Coordinates } from '../services/map.types';
import { HOUR_MS } from '../utils/time';

const geoKeys = {
  map: ['geo', 'map'] as const,
  search: (text: string, near?: Coordinates) => ['geo', 'search', text, near] as const,
  reverse: (point: Coordinates | null) => ['geo', 'reverse', point] as const,
};

export function useMapConfigQuery() {
  return useQuery({
    queryKey: geoKeys.map,
    queryFn: () => getMapConfig(),
    staleTime: HOUR_MS,
  });
}

export function useAddressSearchQuery(text: string, near?: Coordinates) {
  return useQuery({
    queryKey: geoKeys.search(text, near),
    queryFn: text ? () => searchAddresses({ q: text, lat: near?.lat, lng: near?.lng }) : skipToken,
    select: response => response.items,
    placeholderData: keepPreviousData,
    meta: { isMemoryOnly: true },
  });
}

export function useAddressAtPointQuery(point: Coordinates | null) {
  return useQuery({
    queryKey: geoKeys.reverse(point),
    queryFn: point ? () => getAddressAtPoint(point) : skipToken,
    select: response => response.address,
    meta: { isMemoryOnly: true },
  });
}
