import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

// Android cannot read a stored value above 2 MB.
export const MAX_CACHE_CHARACTERS = 1_500_000;
export const MAX_CACHED_QUERY_COUNT = 80;
export const MAX_CACHED_PAGE_COUNT = 3;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps the first pages, and the data of a query whose last refetch failed. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const trimmedData = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_CACHED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Serializes the most recently updated queries that fit within the bounds. */
export function serializeBoundedCache(client: PersistedClient): string {
  const newestQueries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_CACHED_QUERY_COUNT)
    .map(trimQuery);

  const queries: PersistedQuery[] = [];
  let characterCount = 0;
  for (const query of newestQueries) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength <= MAX_CACHE_CHARACTERS) {
      queries.push(query);
      characterCount += queryLength;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
