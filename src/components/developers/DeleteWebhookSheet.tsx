import Trash2 from 'lucide-react-native/icons/trash-2';

import { useDeleteWebhookMutation } from '../../hooks/useWebhooks';
import { useAppNavigation } from '../../navigation/hooks';
import type { WebhookResponse } from '../../services/api/generated/endpoints.schemas';
import { showToast } from '../../utils/toast';
import { ConfirmSheet } from '../shared';
import { splitUrl } from './developerLabels';

interface DeleteWebhookSheetProps {
  endpoint: WebhookResponse;
  onClose: () => void;
}

export function DeleteWebhookSheet({ endpoint, onClose }: DeleteWebhookSheetProps) {
  const navigation = useAppNavigation();
  const mutation = useDeleteWebhookMutation(endpoint.id);

  const deleteEndpoint = () =>
    mutation.mutate(undefined, {
      onSuccess: () => {
        onClose();
        showToast('Endpoint deleted');
        navigation.goBack();
      },
    });

  return (
    <ConfirmSheet
      title={`Delete ${splitUrl(endpoint.url).host}?`}
      message="It gets no more events, and its attempts and undelivered events are deleted. To pause it instead, turn it off."
      icon={Trash2}
      confirmLabel="Delete endpoint"
      isDestructive
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={deleteEndpoint}
      onClose={onClose}
    />
  );
}
