import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Send from 'lucide-react-native/icons/send';
import Webhook from 'lucide-react-native/icons/webhook';
import { useState } from 'react';

import { AttemptList } from '../../components/developers/AttemptList';
import { AttemptSheet } from '../../components/developers/AttemptSheet';
import { CardListSkeleton } from '../../components/developers/CardListSkeleton';
import { DeleteWebhookSheet } from '../../components/developers/DeleteWebhookSheet';
import { ReplaySheet } from '../../components/developers/ReplaySheet';
import { RotateSecretSheet } from '../../components/developers/RotateSecretSheet';
import { WebhookMenu, type WebhookAction } from '../../components/developers/WebhookMenu';
import { WebhookSummary } from '../../components/developers/WebhookSummary';
import {
  Button,
  EmptyState,
  IconButton,
  QueryFallback,
  Screen,
  ScrollScreen,
  TopBar,
} from '../../components/shared';
import { useSendTestEventMutation, useWebhookQuery } from '../../hooks/useWebhooks';
import { useRouteParams } from '../../navigation/hooks';
import { hasErrorStatus } from '../../services/api/apiError';
import type { WebhookAttemptResponse } from '../../services/api/generated/endpoints.schemas';
import { showToast } from '../../utils/toast';

type OpenSheet =
  { name: 'menu' | WebhookAction } | { name: 'attempt'; attempt: WebhookAttemptResponse };

export function WebhookDetailScreen() {
  const { endpointId } = useRouteParams<'WebhookDetail'>();
  const query = useWebhookQuery(endpointId);
  const testMutation = useSendTestEventMutation(endpointId);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const endpoint = query.data;
  // An open sheet may be the one that deletes the endpoint, and must stay mounted to finish.
  const isDeleted = hasErrorStatus(query.error, 404) && !sheet;

  if (!endpoint || isDeleted) {
    return (
      <ScrollScreen header={<TopBar title="Webhook" />}>
        {isDeleted ? (
          <EmptyState
            icon={Webhook}
            tone="neutral"
            title="This endpoint was deleted"
            message="You can add a new one under Developers."
          />
        ) : (
          <QueryFallback query={query} skeleton={<CardListSkeleton />} />
        )}
      </ScrollScreen>
    );
  }

  const menuButton = (
    <IconButton
      icon={Ellipsis}
      accessibilityLabel="More actions"
      onPress={() => setSheet({ name: 'menu' })}
    />
  );
  const testButton = (
    <Button
      label="Send test event"
      icon={Send}
      onPress={() =>
        testMutation.mutate(undefined, { onSuccess: () => showToast('Sending a test event') })
      }
      isLoading={testMutation.isPending}
      isDisabled={!endpoint.active}
      requiresNetwork
    />
  );

  return (
    <Screen header={<TopBar title="Webhook" actions={menuButton} />} footer={testButton}>
      <AttemptList
        endpointId={endpointId}
        header={
          <WebhookSummary endpoint={endpoint} onReplay={() => setSheet({ name: 'replay' })} />
        }
        onSelect={attempt => setSheet({ name: 'attempt', attempt })}
      />
      {sheet?.name === 'menu' && (
        <WebhookMenu
          endpoint={endpoint}
          onSelect={name => setSheet({ name })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'attempt' && <AttemptSheet attempt={sheet.attempt} onClose={closeSheet} />}
      {sheet?.name === 'replay' && <ReplaySheet endpointId={endpointId} onClose={closeSheet} />}
      {sheet?.name === 'rotate' && (
        <RotateSecretSheet endpointId={endpointId} onClose={closeSheet} />
      )}
      {sheet?.name === 'delete' && <DeleteWebhookSheet endpoint={endpoint} onClose={closeSheet} />}
    </Screen>
  );
}
