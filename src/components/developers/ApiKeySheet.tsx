import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { View } from 'react-native';

import { useRevokeApiKeyMutation } from '../../hooks/useApiKeys';
import { useTimeZone } from '../../hooks/useSession';
import type { ApiKeyResponse } from '../../services/api/generated/endpoints.schemas';
import { formatDateTime } from '../../utils/time';
import { showToast } from '../../utils/toast';
import { Button, Chip, ConfirmSheet, DetailRow, Sheet } from '../shared';
import { ENV_CHIPS, formatKeyPrefix } from './developerLabels';

interface ApiKeySheetProps {
  apiKey: ApiKeyResponse;
  onClose: () => void;
}

export function ApiKeySheet({ apiKey, onClose }: ApiKeySheetProps) {
  const timeZone = useTimeZone();
  const mutation = useRevokeApiKeyMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name, env, prefix, createdAt, lastUsedAt } = apiKey;

  const revokeKey = () =>
    mutation.mutate(id, {
      onSuccess: () => {
        onClose();
        showToast('Key revoked');
      },
    });

  if (isConfirming) {
    return (
      <ConfirmSheet
        title={`Revoke ${name}?`}
        message="Every request with this key fails from now on. This can’t be undone."
        icon={Ban}
        confirmLabel="Revoke key"
        cancelLabel="Keep key"
        isDestructive
        isLoading={mutation.isPending}
        error={mutation.error}
        onConfirm={revokeKey}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={name}
      message="The full key was shown once. If it’s lost or leaked, revoke it and create another."
      onClose={onClose}
      footer={
        <Button
          label="Revoke key"
          icon={Ban}
          variant="dangerSecondary"
          onPress={() => setIsConfirming(true)}
          requiresNetwork
        />
      }
    >
      <View>
        <DetailRow label="Environment" value={<Chip {...ENV_CHIPS[env]} />} />
        <DetailRow label="Starts with" value={formatKeyPrefix(env, prefix)} />
        <DetailRow label="Created" value={formatDateTime(createdAt, timeZone)} />
        <DetailRow
          label="Last used"
          value={lastUsedAt ? formatDateTime(lastUsedAt, timeZone) : 'Never'}
        />
      </View>
    </Sheet>
  );
}
