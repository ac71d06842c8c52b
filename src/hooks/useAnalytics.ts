import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

import { exportDeliveries, getAnalytics, getInsights } from '../services/api/generated/endpoints';
import { useServices } from '../services/ServicesProvider';
import { resolveRange, type DateRange, type RangeSelection } from '../utils/analyticsRange';
import { MINUTE_MS } from '../utils/time';
import { useTimeZone } from './useSession';

const EXPORT_TIMEOUT_MS = 3 * MINUTE_MS;

// A key holds the preset instead of its dates, so yesterday's result still shows while offline.
export const analyticsKeys = {
  all: ['analytics'] as const,
  summary: (selection: RangeSelection, timeZone: string) =>
    [...analyticsKeys.all, 'summary', selection, timeZone] as const,
  insights: (selection: RangeSelection, timeZone: string) =>
    [...analyticsKeys.all, 'insights', selection, timeZone] as const,
};

export function useAnalyticsQuery(selection: RangeSelection) {
  const timeZone = useTimeZone();
  return useQuery({
    queryKey: analyticsKeys.summary(selection, timeZone),
    queryFn: () => getAnalytics(resolveRange(selection, timeZone)),
    ...useRefreshOnFocus(),
  });
}

export function useInsightsQuery(selection: RangeSelection) {
  const timeZone = useTimeZone();
  return useQuery({
    queryKey: analyticsKeys.insights(selection, timeZone),
    queryFn: () => getInsights(resolveRange(selection, timeZone)),
    ...useRefreshOnFocus(),
  });
}

export function useExportMutation() {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async ({ from, to }: DateRange) => {
      const content = await exportDeliveries({ from, to }, { timeout: EXPORT_TIMEOUT_MS });
      await sharing.shareCsvFile({ fileName: `deliveries-${from}-to-${to}.csv`, content });
    },
  });
}

/** A tab stays mounted. Subscribing only while it is shown reloads its figures on each return. */
function useRefreshOnFocus() {
  return { subscribed: useIsFocused(), staleTime: 0 };
}
