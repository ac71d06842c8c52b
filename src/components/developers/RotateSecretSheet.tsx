import KeyRound from 'lucide-react-native/icons/key-round';

import { useRotateWebhookSecretMutation } from '../../hooks/useWebhooks';
import { ConfirmSheet } from '../shared';
import { SecretSheet } from './SecretSheet';

interface RotateSecretSheetProps {
  endpointId: string;
  onClose: () => void;
}

export function RotateSecretSheet({ endpointId, onClose }: RotateSecretSheetProps) {
  const mutation = useRotateWebhookSecretMutation(endpointId);

  if (mutation.data) {
    return (
      <SecretSheet
        title="Your new signing secret"
        message="Put it on your server within 24 hours."
        secret={mutation.data.secret}
        copyLabel="Copy secret"
        onDone={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title="Rotate the signing secret?"
      message="For 24 hours we sign with both the new secret and the current one. After that, only the new one works."
      icon={KeyRound}
      confirmLabel="Rotate secret"
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
