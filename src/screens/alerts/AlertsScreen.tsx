import Bell from 'lucide-react-native/icons/bell';

import { AlertCard } from '../../components/alerts/AlertCard';
import { useOpenAlert } from '../../components/alerts/useOpenAlert';
import { Button, EmptyState, QueryList, Screen, TopBar } from '../../components/shared';
import { useAlertsQuery, useMarkAllAlertsReadMutation } from '../../hooks/useAlerts';
import { useAppNavigation } from '../../navigation/hooks';

export function AlertsScreen() {
  const navigation = useAppNavigation();
  const query = useAlertsQuery();
  const markAllReadMutation = useMarkAllAlertsReadMutation();
  const openAlert = useOpenAlert();

  const markAllReadButton = query.data?.some(alert => alert.readAt === null) && (
    <Button
      label="Mark all read"
      variant="secondary"
      size="small"
      requiresNetwork
      isLoading={markAllReadMutation.isPending}
      onPress={() => markAllReadMutation.mutate()}
    />
  );

  return (
    <Screen header={<TopBar title="Alerts" actions={markAllReadButton} />}>
      <QueryList
        query={query}
        items={query.data}
        keyExtractor={alert => alert.id}
        renderItem={({ item }) => <AlertCard alert={item} onPress={() => openAlert(item)} />}
        emptyState={
          <EmptyState
            icon={Bell}
            title="No alerts"
            message="When something needs your attention, it shows up here."
          >
            <Button
              label="Alert settings"
              variant="text"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
