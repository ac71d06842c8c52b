import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useUpdateStoreMutation } from '../../hooks/useStoreConnections';
import { useSubmit } from '../../hooks/useSubmit';
import type { StoreConnectionResponse } from '../../services/api/generated/endpoints.schemas';
import { showToast } from '../../utils/toast';
import { createRequiredTextSchema } from '../../utils/validation';
import { Button, FormError, TextField } from '../shared';

const secretSchema = z.object({
  secret: createRequiredTextSchema('Paste the secret from Shopify.', 200),
});

export function ShopifySecretForm({ connection }: { connection: StoreConnectionResponse }) {
  const updateMutation = useUpdateStoreMutation();
  const form = useForm({ resolver: zodResolver(secretSchema), defaultValues: { secret: '' } });
  const submitForm = useSubmit(form, async ({ secret }) => {
    await updateMutation.mutateAsync({ id: connection.id, secret });
    form.reset();
    showToast('Secret saved');
  });

  return (
    <>
      <TextField
        control={form.control}
        name="secret"
        label="Signing secret"
        icon={KeyRound}
        placeholder={connection.hasSecret ? 'Saved' : 'Paste it here'}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormError control={form.control} />
      <Button
        label={connection.hasSecret ? 'Replace secret' : 'Save secret'}
        variant={connection.hasSecret ? 'secondary' : 'primary'}
        size="small"
        requiresNetwork
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
