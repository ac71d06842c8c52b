import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { alertKeys, useReceivesAlerts } from '../../hooks/useAlerts';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import { listNotifications } from '../../services/api/generated/endpoints';
import { useServices } from '../../services/ServicesProvider';
import { useOpenAlert } from './useOpenAlert';

/** Connects the PushService to the inbox while a member is signed in. It renders nothing. */
export function PushListener() {
  const { push } = useServices();
  const { needsOnboarding } = useSession();
  // Registering prompts for a permission, which would interrupt the set-up.
  const isEnabled = useReceivesAlerts() && !needsOnboarding;
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const openAlert = useOpenAlert();

  const openMessage = useEffectEvent(async (messageId: string) => {
    const page = await listNotifications().catch(() => null);
    const alert = page?.items.find(item => item.id === messageId);
    if (alert) {
      openAlert(alert);
    } else {
      navigation.navigate('Alerts');
    }
  });

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const unsubscribeFromMessages = push.onMessage(message => {
      void push.show(message);
      void queryClient.invalidateQueries({ queryKey: alertKeys.all });
    });
    const unsubscribeFromOpens = push.onOpen(messageId => void openMessage(messageId));
    void push.register();

    return () => {
      unsubscribeFromMessages();
      unsubscribeFromOpens();
      void push.unregister();
    };
  }, [push, queryClient, isEnabled]);

  return null;
}
