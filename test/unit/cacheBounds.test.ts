import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import {
  MAX_CACHE_CHARACTERS,
  MAX_CACHED_PAGE_COUNT,
  MAX_CACHED_QUERY_COUNT,
  serializeBoundedCache,
} from '../../src/services/query/cacheBounds';

/** Caches each value under its index, oldest first, and returns the queries that are stored. */
function persistValues(values: unknown[]) {
  const client = new QueryClient();
  values.forEach((value, index) => client.setQueryData([index], value, { updatedAt: index + 1 }));
  const serialized = serializeBoundedCache({
    buster: '',
    timestamp: 0,
    clientState: dehydrate(client),
  });
  return (JSON.parse(serialized) as PersistedClient).clientState.queries;
}

test('the oldest query is dropped beyond the maximum count', () => {
  const queries = persistValues(Array(MAX_CACHED_QUERY_COUNT + 1).fill('value'));

  expect(queries).toHaveLength(MAX_CACHED_QUERY_COUNT);
  expect(queries.map(query => query.queryKey)).not.toContainEqual([0]);
});

test('a query that exceeds the remaining size is dropped and smaller ones stay', () => {
  const largeValue = 'x'.repeat(MAX_CACHE_CHARACTERS * 0.6);

  const queries = persistValues(['small', largeValue, largeValue]);

  expect(queries.map(query => query.queryKey)).toEqual([[2], [0]]);
});

test('only the first pages of a long list are stored', () => {
  const pages = Array.from({ length: 10 }, (_, index) => index);

  const [query] = persistValues([{ pages, pageParams: pages }]);

  const firstPages = pages.slice(0, MAX_CACHED_PAGE_COUNT);
  expect(query?.state.data).toEqual({ pages: firstPages, pageParams: firstPages });
});
