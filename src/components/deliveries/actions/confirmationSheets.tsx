import Ban from 'lucide-react-native/icons/ban';
import Undo2 from 'lucide-react-native/icons/undo-2';

import {
  DELIVERY_ERROR_MESSAGES,
  useChangeStatusMutation,
  useTakeBackMutation,
} from '../../../hooks/useDeliveries';
import { formatReference } from '../../../utils/deliveryLabels';
import { showToast } from '../../../utils/toast';
import { ConfirmSheet } from '../../shared';
import type { DeliverySheetProps } from './actionSheet.types';

export function CancelSheet({ delivery, onClose }: DeliverySheetProps) {
  const mutation = useChangeStatusMutation();
  const reference = formatReference(delivery.reference);
  const onSuccess = () => {
    showToast(`${reference} cancelled`);
    onClose();
  };

  return (
    <ConfirmSheet
      icon={Ban}
      title={`Cancel ${reference}?`}
      message={`${delivery.customerName} won’t receive this order. This can’t be undone.`}
      confirmLabel="Cancel delivery"
      cancelLabel="Keep delivery"
      isDestructive
      isLoading={mutation.isPending}
      error={mutation.error}
      errorMessages={DELIVERY_ERROR_MESSAGES}
      onConfirm={() =>
        mutation.mutate({ deliveryId: delivery.id, status: 'cancelled' }, { onSuccess })
      }
      onClose={onClose}
    />
  );
}

export function TakeBackSheet({ delivery, onClose }: DeliverySheetProps) {
  const mutation = useTakeBackMutation();
  const reference = formatReference(delivery.reference);
  const onSuccess = () => {
    showToast(`${reference} is back with you`);
    onClose();
  };

  return (
    <ConfirmSheet
      icon={Undo2}
      title={`Take ${reference} back?`}
      message="The platform job is withdrawn at no charge, and you assign one of your own riders."
      confirmLabel="Take back"
      cancelLabel="Leave with the platform"
      isLoading={mutation.isPending}
      error={mutation.error}
      errorMessages={DELIVERY_ERROR_MESSAGES}
      onConfirm={() => mutation.mutate(delivery.id, { onSuccess })}
      onClose={onClose}
    />
  );
}
