import { useQuery } from '@tanstack/react-query';

import { rankRiders } from '../services/api/generated/endpoints';
import type { Coordinates } from '../services/map.types';

/** The active riders, best first for `pickup`. Never cached, since rows must not move under a tap. */
export function useRankedRidersQuery({ lat, lng }: Coordinates) {
  return useQuery({
    queryKey: ['riders', 'ranking', { lat, lng }],
    queryFn: async () => (await rankRiders({ lat, lng })).items,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}
