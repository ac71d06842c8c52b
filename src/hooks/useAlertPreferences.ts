import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { listAlertPreferences, updateAlertPreference } from '../services/api/generated/endpoints';
import type { AlertKind } from '../services/api/generated/endpoints.schemas';

const ALERT_PREFERENCES_KEY = ['alertPreferences'] as const;

export function useAlertPreferencesQuery() {
  return useQuery({
    queryKey: ALERT_PREFERENCES_KEY,
    queryFn: () => listAlertPreferences(),
    select: preferences => preferences.items,
  });
}

export function useSetAlertEnabledMutation(kind: AlertKind) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (enabled: boolean) => updateAlertPreference({ kind, enabled }),
    // Each response holds every preference, so the responses must arrive in order.
    scope: { id: 'alertPreferences' },
    onSuccess: preferences => queryClient.setQueryData(ALERT_PREFERENCES_KEY, preferences),
  });
}
