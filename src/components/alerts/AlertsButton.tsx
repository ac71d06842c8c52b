import Bell from 'lucide-react-native/icons/bell';

import { useReceivesAlerts, useUnreadAlertCount } from '../../hooks/useAlerts';
import { useAppNavigation } from '../../navigation/hooks';
import { IconButton } from '../shared';

export function AlertsButton() {
  return useReceivesAlerts() ? <BellButton /> : null;
}

function BellButton() {
  const navigation = useAppNavigation();
  const unreadCount = useUnreadAlertCount();
  return (
    <IconButton
      icon={Bell}
      variant="onPrimary"
      accessibilityLabel={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
