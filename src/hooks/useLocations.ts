import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchAllPages } from '../services/api/fetchAllPages';
import {
  createLocation,
  deleteLocation,
  listLocations,
  updateLocation,
} from '../services/api/generated/endpoints';
import type { LocationCreate } from '../services/api/generated/endpoints.schemas';

export const locationKeys = { all: ['locations'] as const };

export function useLocationsQuery() {
  return useQuery({ queryKey: locationKeys.all, queryFn: () => fetchAllPages(listLocations) });
}

/** Updates `locationId`, or creates a location without it. */
export function useSaveLocationMutation(locationId?: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (location: LocationCreate) =>
      locationId ? updateLocation(locationId, location) : createLocation(location),
    meta: { hasInlineError: true },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: locationKeys.all }),
  });
}

export function useDeleteLocationMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (locationId: string) => deleteLocation(locationId),
    meta: { hasInlineError: true },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: locationKeys.all }),
  });
}
