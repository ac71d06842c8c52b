import { useQuery } from '@tanstack/react-query';

import { listIntegrationGuides } from '../services/api/generated/endpoints';

export function useIntegrationGuidesQuery() {
  return useQuery({ queryKey: ['integrationGuides'], queryFn: () => listIntegrationGuides() });
}
