import { zodResolver } from '@hookform/resolvers/zod';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useForm } from 'react-hook-form';

import { useCreateDeliveryMutation } from '../../hooks/useDeliveryForm';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import type {
  DeliveryDetail,
  LocationResponse,
} from '../../services/api/generated/endpoints.schemas';
import { revealInQueue } from '../../store/deliveryFilters.store';
import { useLastPickupStore } from '../../store/lastPickup.store';
import { showToast } from '../../utils/toast';
import { NextAttemptNotice } from '../deliveries/detail/NextAttemptNotice';
import { Notice } from '../shared';
import { DeliveryForm } from './DeliveryForm';
import {
  createEmptyValues,
  deliveryFormSchema,
  dropUnknownLocation,
  getRetryValues,
  toDeliveryCreate,
  type DeliveryFormValues,
} from './formValues';

interface CreateFormProps {
  title: string;
  /** At least one. */
  locations: readonly LocationResponse[];
  /** The failed delivery to try again. */
  retryOf?: DeliveryDetail;
}

function RetryNotice({ failedDelivery }: { failedDelivery: DeliveryDetail }) {
  const { reference, nextAttempt } = failedDelivery;
  return nextAttempt ? (
    <NextAttemptNotice attempt={nextAttempt} />
  ) : (
    <Notice
      icon={RotateCcw}
      message={`A new delivery, linked to ${reference}. Check the address and phone.`}
    />
  );
}

export function CreateForm({ title, locations, retryOf }: CreateFormProps) {
  const navigation = useAppNavigation();
  const { partner } = useSession();
  const createMutation = useCreateDeliveryMutation();
  const lastLocationId = useLastPickupStore(state => state.locationId);
  const pickup = locations.find(location => location.id === lastLocationId) ?? locations[0];
  const form = useForm({
    resolver: zodResolver(deliveryFormSchema),
    defaultValues: retryOf
      ? dropUnknownLocation(getRetryValues(retryOf), locations)
      : createEmptyValues(pickup.id, partner.defaultMode),
  });

  const saveDelivery = async (values: DeliveryFormValues) => {
    const delivery = await createMutation.mutateAsync({
      ...toDeliveryCreate(values),
      retryOfId: retryOf?.id,
    });
    useLastPickupStore.setState({ locationId: delivery.locationId });
    revealInQueue(delivery);
    showToast(`Delivery ${delivery.reference} created`);
    if (retryOf) {
      navigation.replace('DeliveryDetail', { deliveryId: delivery.id });
    } else {
      navigation.goBack();
    }
  };

  return (
    <DeliveryForm
      title={title}
      submitLabel="Create delivery"
      form={form}
      locations={locations}
      onSave={saveDelivery}
      notice={retryOf && <RetryNotice failedDelivery={retryOf} />}
    />
  );
}
