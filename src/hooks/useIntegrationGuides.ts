import { useQuery } from '@tanstack/react-query';

import { listIntegrationGuides } from '../services/api/generated/endpoints';

export const INTEGRATION_GUIDES_KEY = ['integrationGuides'] as const;

export function useIntegrationGuidesQuery() {
  return useQuery({ queryKey: INTEGRATION_GUIDES_KEY, queryFn: () => listIntegrationGuides() });
}
