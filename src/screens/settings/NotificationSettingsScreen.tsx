import BellOff from 'lucide-react-native/icons/bell-off';

import { ALERT_KIND_LABELS } from '../../components/settings/alertKindLabels';
import {
  AppText,
  EmptyState,
  QueryView,
  RowGroup,
  ScrollScreen,
  SwitchRow,
  TopBar,
} from '../../components/shared';
import {
  useAlertPreferencesQuery,
  useSetAlertEnabledMutation,
} from '../../hooks/useAlertPreferences';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AlertPreference } from '../../services/api/generated/endpoints.schemas';

function PreferenceSwitch({ kind, enabled }: AlertPreference) {
  const update = useSetAlertEnabledMutation(kind);
  return (
    <SwitchRow
      {...ALERT_KIND_LABELS[kind]}
      value={update.isPending ? update.variables : enabled}
      onChange={value => update.mutate(value)}
      isDisabled={!useIsOnline()}
    />
  );
}

export function NotificationSettingsScreen() {
  const query = useAlertPreferencesQuery();
  return (
    <ScrollScreen header={<TopBar title="Notifications" />}>
      <QueryView query={query}>
        {preferences =>
          preferences.length > 0 ? (
            <>
              <AppText isMuted>Choose your own alerts. Each team member has their own.</AppText>
              <RowGroup>
                {preferences.map(preference => (
                  <PreferenceSwitch key={preference.kind} {...preference} />
                ))}
              </RowGroup>
            </>
          ) : (
            <EmptyState
              icon={BellOff}
              title="No alerts for your role"
              message="Owners and dispatchers are alerted when something needs doing."
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
