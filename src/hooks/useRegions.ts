import { useQuery } from '@tanstack/react-query';

import { listRegions } from '../services/api/generated/endpoints';
import { DAY_MS } from '../utils/time';

export function useRegionsQuery() {
  return useQuery({ queryKey: ['regions'], queryFn: () => listRegions(), staleTime: DAY_MS });
}
