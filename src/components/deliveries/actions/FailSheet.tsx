import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { DELIVERY_ERROR_MESSAGES, useChangeStatusMutation } from '../../../hooks/useDeliveries';
import { useSubmit } from '../../../hooks/useSubmit';
import { FailReason } from '../../../services/api/generated/endpoints.schemas';
import { createOptions, FAIL_REASON_LABELS, formatReference } from '../../../utils/deliveryLabels';
import { showToast } from '../../../utils/toast';
import { createTextSchema } from '../../../utils/validation';
import { Button, FieldFrame, FormError, PillGroup, Sheet, TextField } from '../../shared';
import type { DeliverySheetProps } from './actionSheet.types';

const REASON_OPTIONS = createOptions(FAIL_REASON_LABELS);

const failureSchema = z.object({
  failReason: z.enum(FailReason, 'Choose a reason.'),
  failNote: createTextSchema(500),
});

export function FailSheet({ delivery, onClose }: DeliverySheetProps) {
  const mutation = useChangeStatusMutation();
  const form = useForm({ resolver: zodResolver(failureSchema), defaultValues: { failNote: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'failReason' });
  const { isSubmitting } = form.formState;
  const reference = formatReference(delivery.reference);

  const submitForm = useSubmit(
    form,
    async failure => {
      await mutation.mutateAsync({ deliveryId: delivery.id, status: 'failed', ...failure });
      showToast(`${reference} marked as failed`, 'info');
      onClose();
    },
    { messages: DELIVERY_ERROR_MESSAGES },
  );

  return (
    <Sheet
      title={`Why did ${reference} fail?`}
      message="This ends the delivery. You can try again later."
      isDismissible={!isSubmitting}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label="Mark failed"
            variant="danger"
            isLoading={isSubmitting}
            requiresNetwork
            onPress={submitForm}
          />
        </>
      }
    >
      <FieldFrame label="Reason" errorMessage={fieldState.error?.message}>
        <PillGroup
          wraps
          accessibilityLabel="Reason"
          options={REASON_OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
      </FieldFrame>
      <TextField
        control={form.control}
        name="failNote"
        label="Note"
        placeholder="Optional"
        multiline
      />
    </Sheet>
  );
}
