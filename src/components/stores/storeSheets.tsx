import KeyRound from 'lucide-react-native/icons/key-round';
import Unplug from 'lucide-react-native/icons/unplug';

import {
  useDeleteStoreMutation,
  useRotateStoreSecretMutation,
} from '../../hooks/useStoreConnections';
import { useAppNavigation } from '../../navigation/hooks';
import type { StoreConnectionResponse } from '../../services/api/generated/endpoints.schemas';
import { showToast } from '../../utils/toast';
import { ConfirmSheet } from '../shared';
import { PLATFORMS } from './storeAppearance';

interface StoreSheetProps {
  connection: StoreConnectionResponse;
  onClose: () => void;
}

interface RotateStoreSecretSheetProps extends StoreSheetProps {
  onRotated: (secret: string | undefined) => void;
}

export function RotateStoreSecretSheet({
  connection,
  onRotated,
  onClose,
}: RotateStoreSecretSheetProps) {
  const rotateMutation = useRotateStoreSecretMutation();
  const rotateSecret = () =>
    rotateMutation.mutate(connection.id, {
      onSuccess: ({ secret }) => {
        onRotated(secret ?? undefined);
        onClose();
      },
    });

  return (
    <ConfirmSheet
      icon={KeyRound}
      title={`New secret for ${connection.name}?`}
      message="The current one stops working at once. Orders won’t arrive until you’ve pasted the new one into both webhooks."
      confirmLabel="Get new secret"
      isLoading={rotateMutation.isPending}
      error={rotateMutation.error}
      onConfirm={rotateSecret}
      onClose={onClose}
    />
  );
}

export function DisconnectStoreSheet({ connection, onClose }: StoreSheetProps) {
  const navigation = useAppNavigation();
  const deleteMutation = useDeleteStoreMutation();
  const disconnectStore = () =>
    deleteMutation.mutate(connection.id, {
      onSuccess: () => {
        onClose();
        showToast(`${connection.name} disconnected`);
        navigation.goBack();
      },
    });

  return (
    <ConfirmSheet
      icon={Unplug}
      title={`Disconnect ${connection.name}?`}
      message={`New orders and cancellations stop arriving. Existing deliveries stay. Delete the webhooks in ${PLATFORMS[connection.platform].label} too.`}
      confirmLabel="Disconnect"
      isDestructive
      isLoading={deleteMutation.isPending}
      error={deleteMutation.error}
      onConfirm={disconnectStore}
      onClose={onClose}
    />
  );
}
