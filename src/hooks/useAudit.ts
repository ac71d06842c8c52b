import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { listAuditActors, listAuditEntries } from '../services/api/generated/endpoints';
import type { ListAuditEntriesParams } from '../services/api/generated/endpoints.schemas';
import { CURSOR_PAGINATION, flattenPages } from '../services/api/pagination';

const auditKeys = {
  entries: (filters: ListAuditEntriesParams) => ['audit', 'entries', filters] as const,
  actors: ['audit', 'actors'] as const,
};

export function useAuditEntriesQuery(filters: ListAuditEntriesParams) {
  return useInfiniteQuery({
    queryKey: auditKeys.entries(filters),
    queryFn: ({ pageParam }) => listAuditEntries({ ...filters, cursor: pageParam }),
    ...CURSOR_PAGINATION,
    select: flattenPages,
    // Every write adds an entry, and none of them invalidates this query.
    staleTime: 0,
  });
}

export function useAuditActorsQuery() {
  return useQuery({
    queryKey: auditKeys.actors,
    queryFn: () => listAuditActors(),
    select: actors => actors.items,
  });
}
