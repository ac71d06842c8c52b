import { useMemo } from 'react';

import { getActiveDeliveries } from '../services/query/deliveryFeed';
import { countFilters, useDeliveryFiltersStore } from '../store/deliveryFilters.store';
import {
  buildQueueRows,
  matchesAssignee,
  matchesFilters,
  matchesSearch,
  type DeliveryListRow,
} from '../utils/deliveryTriage';
import { useDebouncedValue } from './useDebouncedValue';
import { useDeliveryFeedQuery, useDeliveryListQuery } from './useDeliveries';
import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';
import { useTimeZone } from './useSession';

const CLOCK_INTERVAL_MS = 30_000;

/**
 * The rows for the chosen tab, filters and search. The Active tab narrows the polled feed on the
 * phone. The other tabs and the search, which covers every status, page through the server.
 */
export function useDeliveryList() {
  const { statusGroup, searchText, assignee, filters } = useDeliveryFiltersStore();
  const debouncedSearchText = useDebouncedValue(searchText.trim());
  const search = searchText === '' ? '' : debouncedSearchText;
  const isOnline = useIsOnline();
  const timeZone = useTimeZone();
  const now = useNow(CLOCK_INTERVAL_MS);

  const isSearching = search !== '';
  const readsFeed = isSearching ? !isOnline : statusGroup === 'active';
  const feedQuery = useDeliveryFeedQuery(filters.isTest);
  const listQuery = useDeliveryListQuery(
    isSearching ? { ...filters, q: search } : { ...filters, statusGroup },
    !readsFeed,
  );
  const feed = feedQuery.data;

  const activeDeliveries = useMemo(
    () =>
      feed &&
      getActiveDeliveries(feed).filter(delivery => matchesFilters(delivery, filters, timeZone)),
    [feed, filters, timeZone],
  );
  const queueRows = useMemo(
    () =>
      activeDeliveries &&
      buildQueueRows(
        activeDeliveries.filter(delivery =>
          search ? matchesSearch(delivery, search) : matchesAssignee(delivery, assignee),
        ),
        now,
      ),
    [activeDeliveries, search, assignee, now],
  );
  const rows: DeliveryListRow[] | undefined = readsFeed ? queueRows : listQuery.data;

  return {
    query: readsFeed ? feedQuery : listQuery,
    rows,
    /** Changes with the tab, filters and search, so that a new list starts at its top. */
    listKey: JSON.stringify([statusGroup, search, assignee, filters]),
    feed,
    activeDeliveries,
    now,
    isSearching,
    isQueue: statusGroup === 'active' && !isSearching,
    isFiltered: isSearching || countFilters(filters) > 0,
  };
}
