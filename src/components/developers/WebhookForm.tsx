import { zodResolver } from '@hookform/resolvers/zod';
import Link from 'lucide-react-native/icons/link';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useSubmit } from '../../hooks/useSubmit';
import {
  useCreateWebhookMutation,
  useUpdateWebhookMutation,
  WEBHOOK_ERROR_MESSAGES,
} from '../../hooks/useWebhooks';
import { useAppNavigation } from '../../navigation/hooks';
import {
  DeliveryEventType,
  type WebhookResponse,
} from '../../services/api/generated/endpoints.schemas';
import { showToast } from '../../utils/toast';
import { createRequiredTextSchema } from '../../utils/validation';
import { FormScreen, RowGroup, SwitchField, TextField } from '../shared';
import { EVENT_TYPES } from './developerLabels';
import { EventTypesField } from './EventTypesField';
import { SecretSheet } from './SecretSheet';

interface WebhookFormProps {
  /** The endpoint to edit. Omit it to add one. */
  endpoint?: WebhookResponse;
}

const INVALID_URL_MESSAGE = 'Enter the full address, starting with https://';

const webhookSchema = z.object({
  url: createRequiredTextSchema(INVALID_URL_MESSAGE, 2000),
  events: z.array(z.enum(DeliveryEventType)).min(1, 'Choose at least one event.'),
  includeTestEvents: z.boolean(),
});

const ERROR_MESSAGES = {
  ...WEBHOOK_ERROR_MESSAGES,
  url_parsing: INVALID_URL_MESSAGE,
  url_scheme: INVALID_URL_MESSAGE,
};

export function WebhookForm({ endpoint }: WebhookFormProps) {
  const navigation = useAppNavigation();
  const createMutation = useCreateWebhookMutation();
  const updateMutation = useUpdateWebhookMutation();
  const createdEndpoint = createMutation.data;
  const form = useForm({
    resolver: zodResolver(webhookSchema),
    defaultValues: {
      url: endpoint?.url ?? '',
      events: endpoint?.events ?? EVENT_TYPES,
      includeTestEvents: endpoint?.includeTestEvents ?? false,
    },
  });

  const submitForm = useSubmit(
    form,
    async values => {
      if (endpoint) {
        await updateMutation.mutateAsync({ id: endpoint.id, ...values });
        showToast('Endpoint saved');
        navigation.goBack();
      } else {
        await createMutation.mutateAsync(values);
        // The form stays open under the secret, and must then close without a discard prompt.
        form.reset(values);
      }
    },
    { messages: ERROR_MESSAGES },
  );

  return (
    <FormScreen
      title={endpoint ? 'Edit endpoint' : 'New endpoint'}
      control={form.control}
      submitLabel={endpoint ? 'Save changes' : 'Add endpoint'}
      onSubmit={submitForm}
    >
      <TextField
        control={form.control}
        name="url"
        label="Endpoint URL"
        icon={Link}
        placeholder="https://pos.example.com/dropline"
        hint="We send each event here as a signed POST."
        keyboardType="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RowGroup>
        <SwitchField
          control={form.control}
          name="includeTestEvents"
          label="Include test deliveries"
          hint="Also send the events that test keys cause"
        />
      </RowGroup>
      <Controller
        control={form.control}
        name="events"
        render={({ field, fieldState }) => (
          <EventTypesField
            value={field.value}
            onChange={field.onChange}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      {createdEndpoint && (
        <SecretSheet
          title="Your signing secret"
          message="Your server uses it to check that an event came from Dropline."
          secret={createdEndpoint.secret}
          copyLabel="Copy secret"
          onDone={() => {
            createMutation.reset();
            navigation.replace('WebhookDetail', { endpointId: createdEndpoint.id });
          }}
        />
      )}
    </FormScreen>
  );
}
