import { zodResolver } from '@hookform/resolvers/zod';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useUpdateDeliveryMutation } from '../../hooks/useDeliveryForm';
import { useAppNavigation } from '../../navigation/hooks';
import { hasErrorCode } from '../../services/api/apiError';
import type {
  DeliveryResponse,
  LocationResponse,
} from '../../services/api/generated/endpoints.schemas';
import { showToast } from '../../utils/toast';
import { Button, EmptyState, ScrollScreen, TopBar } from '../shared';
import { DeliveryForm } from './DeliveryForm';
import {
  deliveryFormSchema,
  getDeliveryValues,
  mergeEdits,
  toDeliveryUpdate,
  type DeliveryFormValues,
} from './formValues';

interface EditFormProps {
  title: string;
  locations: readonly LocationResponse[];
  initialDelivery: DeliveryResponse;
  reloadDelivery: () => Promise<DeliveryResponse | undefined>;
}

export function EditForm({ title, locations, initialDelivery, reloadDelivery }: EditFormProps) {
  const navigation = useAppNavigation();
  // Polling does not replace this copy: a save must carry the version that the form was filled from.
  const [delivery, setDelivery] = useState(initialDelivery);
  const updateMutation = useUpdateDeliveryMutation(delivery.id);
  const form = useForm({
    resolver: zodResolver(deliveryFormSchema),
    defaultValues: getDeliveryValues(delivery),
  });

  const mergeLatestVersion = async () => {
    const latest = await reloadDelivery();
    if (latest) {
      const latestValues = getDeliveryValues(latest);
      const mergedValues = mergeEdits(getDeliveryValues(delivery), form.getValues(), latestValues);
      form.reset(latestValues);
      form.reset(mergedValues, { keepDefaultValues: true });
      setDelivery(latest);
    }
  };

  const saveChanges = async (values: DeliveryFormValues) => {
    try {
      await updateMutation.mutateAsync(toDeliveryUpdate(values, delivery.version));
    } catch (error) {
      if (hasErrorCode(error, 'stale_version')) {
        await mergeLatestVersion();
      }
      throw error;
    }
    showToast('Changes saved');
    navigation.goBack();
  };

  if (!delivery.allowedActions.includes('edit')) {
    return (
      <ScrollScreen header={<TopBar title={title} />}>
        <EmptyState
          icon={PackageCheck}
          tone="neutral"
          title="This delivery can’t be edited"
          message="A delivery can be changed until it’s picked up or cancelled."
        >
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <DeliveryForm
      title={title}
      submitLabel="Save changes"
      form={form}
      locations={locations}
      delivery={delivery}
      onSave={saveChanges}
    />
  );
}
