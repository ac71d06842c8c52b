import { zodResolver } from '@hookform/resolvers/zod';
import Tag from 'lucide-react-native/icons/tag';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useCreateApiKeyMutation } from '../../hooks/useApiKeys';
import { useSubmit } from '../../hooks/useSubmit';
import { hasErrorStatus } from '../../services/api/apiError';
import { ApiKeyEnv } from '../../services/api/generated/endpoints.schemas';
import { createRequiredTextSchema } from '../../utils/validation';
import { Button, FormError, SegmentedField, Sheet, TextField, type Option } from '../shared';
import { SecretSheet } from './SecretSheet';

interface CreateApiKeySheetProps {
  onClose: () => void;
}

const apiKeySchema = z.object({
  name: createRequiredTextSchema('Name the system that will use this key.', 60),
  env: z.enum(ApiKeyEnv),
});

const ENV_OPTIONS: Option<ApiKeyEnv>[] = [
  { value: 'test', label: 'Test' },
  { value: 'live', label: 'Live' },
];

const ENV_HINTS: Record<ApiKeyEnv, string> = {
  test: 'Test deliveries are never dispatched or billed.',
  live: 'Live deliveries are real and count toward your plan.',
};

export function CreateApiKeySheet({ onClose }: CreateApiKeySheetProps) {
  const mutation = useCreateApiKeyMutation();
  const form = useForm({
    resolver: zodResolver(apiKeySchema),
    defaultValues: { name: '', env: ApiKeyEnv.test },
  });
  const env = useWatch({ control: form.control, name: 'env' });
  const submitForm = useSubmit(form, values =>
    // The upgrade prompt that follows a 402 is a sheet too.
    mutation.mutateAsync(values, { onError: error => hasErrorStatus(error, 402) && onClose() }),
  );

  if (mutation.data) {
    const key = mutation.data;
    return (
      <SecretSheet
        title={`Your new ${key.env} key`}
        message={`${key.name} can now create ${key.env === 'test' ? 'test deliveries' : 'deliveries'}.`}
        secret={key.secret}
        copyLabel="Copy key"
        onDone={onClose}
      />
    );
  }
  return (
    <Sheet
      title="New API key"
      message="Give each system its own key, so you can revoke one without stopping the others."
      isDismissible={!mutation.isPending}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label="Create key"
            onPress={submitForm}
            isLoading={mutation.isPending}
            requiresNetwork
          />
        </>
      }
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        icon={Tag}
        placeholder="For example, Counter POS"
        autoCapitalize="sentences"
      />
      <SegmentedField
        control={form.control}
        name="env"
        label="Environment"
        options={ENV_OPTIONS}
        hint={ENV_HINTS[env]}
      />
    </Sheet>
  );
}
