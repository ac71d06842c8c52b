import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { colors } from '../theme';
import { useIsOnline } from './useIsOnline';

/** Props for a RefreshControl that spins only for a pull, never for a background refetch. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): RefreshControlProps {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    // A refetch is paused while offline, so its promise would keep the spinner on screen.
    refreshing: isRefreshing && isOnline,
    tintColor: colors.brand,
    colors: [colors.brand],
    onRefresh: () => {
      setIsRefreshing(true);
      void refresh?.().finally(() => setIsRefreshing(false));
    },
  };
}
