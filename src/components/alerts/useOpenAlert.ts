import { useMarkAlertReadMutation } from '../../hooks/useAlerts';
import { useAppNavigation } from '../../navigation/hooks';
import type { NotificationResponse } from '../../services/api/generated/endpoints.schemas';
import { ALERT_KINDS } from './alertKinds';

/** Returns a function that marks an alert as read and opens the screen of its subject. */
export function useOpenAlert(): (alert: NotificationResponse) => void {
  const navigation = useAppNavigation();
  const markReadMutation = useMarkAlertReadMutation();

  return ({ id, kind, subjectId, readAt }) => {
    if (readAt === null) {
      markReadMutation.mutate(id);
    }
    const { subject } = ALERT_KINDS[kind];
    if (subject === 'billing') {
      navigation.navigate('Billing');
    } else if (subject === 'reviewQueue') {
      navigation.navigate('ReviewQueue');
    } else if (subjectId === null) {
      navigation.navigate('Alerts');
    } else if (subject === 'webhook') {
      navigation.navigate('WebhookDetail', { endpointId: subjectId });
    } else {
      navigation.navigate('DeliveryDetail', { deliveryId: subjectId });
    }
  };
}
