import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { listAuditActors, listAuditEntries } from '../services/api/generated/endpoints';
import type { ListAuditEntriesParams } from '../services/api/generated/endpoints.schemas';

const auditKeys = {
  entries: (filters: ListAuditEntriesParams) => ['audit', 'entries', filters] as const,
  actors: ['audit', 'actors'] as const,
};

export function useAuditEntriesQuery(filters: ListAuditEntriesParams) {
  return useInfiniteQuery({
    queryKey: auditKeys.entries(filters),
    queryFn: ({ pageParam }) => listAuditEntries({ ...filters, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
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
