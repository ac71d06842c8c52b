import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createLocation,
  deleteLocation,
  listLocations,
  updateLocation,
} from '../services/api/generated/endpoints';
import type { LocationCreate } from '../services/api/generated/endpoints.schemas';
import { fetchAllPages } from '../services/api/pagination';
import { INTEGRATION_GUIDES_KEY } from './useIntegrationGuides';

const locationKeys = { all: ['locations'] as const };

export function useLocationsQuery() {
  return useQuery({ queryKey: locationKeys.all, queryFn: () => fetchAllPages(listLocations) });
}

function useLocationMutation<Variables, Result>(send: (variables: Variables) => Promise<Result>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => send(variables),
    meta: { hasInlineError: true },
    onSuccess: () => {
      // The sample requests of the guides hold a location's id.
      void queryClient.invalidateQueries({ queryKey: INTEGRATION_GUIDES_KEY });
      return queryClient.invalidateQueries({ queryKey: locationKeys.all });
    },
  });
}

/** Updates `locationId`, or creates a location without it. */
export function useSaveLocationMutation(locationId?: string) {
  return useLocationMutation((location: LocationCreate) =>
    locationId ? updateLocation(locationId, location) : createLocation(location),
  );
}

export const useDeleteLocationMutation = () => useLocationMutation(deleteLocation);
