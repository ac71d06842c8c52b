import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DELIVERY_ERROR_MESSAGES, useChangeStatusMutation } from '../../../hooks/useDeliveries';
import { useSubmit } from '../../../hooks/useSubmit';
import type { PickedFile } from '../../../services/device.types';
import { formatReference } from '../../../utils/deliveryLabels';
import { formatCashDifference } from '../../../utils/deliveryCash';
import { formatMoney, isPositiveAmount } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import { showToast } from '../../../utils/toast';
import { moneySchema } from '../../../utils/validation';
import { Button, CodeField, FormError, MoneyField, Notice, Sheet, TextField } from '../../shared';
import type { DeliverySheetProps } from './actionSheet.types';
import { createCompletionSchema } from './completionSchema';
import { ProofPhotoPicker } from './ProofPhotoPicker';

export function DeliverSheet({ delivery, onClose }: DeliverySheetProps) {
  const { codAmount, currency, requiresPin } = delivery;
  const mutation = useChangeStatusMutation();
  const [photo, setPhoto] = useState<PickedFile | null>(null);
  const [isPinOverridden, setIsPinOverridden] = useState(false);
  const form = useForm({
    resolver: zodResolver(createCompletionSchema(delivery, isPinOverridden)),
    defaultValues: {
      recipientName: delivery.customerName,
      codCollected: codAmount ?? '',
      pin: '',
      pinOverrideReason: '',
    },
  });
  const { control, formState } = form;
  const typedCash = moneySchema.safeParse(useWatch({ control, name: 'codCollected' })).data;
  const cashDifference = formatCashDifference(delivery, typedCash ?? null);
  const reference = formatReference(delivery.reference);

  const submitForm = useSubmit(
    form,
    async ({ recipientName, codCollected, pin, pinOverrideReason }) => {
      const pinProof = isPinOverridden ? { pinOverrideReason } : { pin };
      await mutation.mutateAsync({
        deliveryId: delivery.id,
        status: 'delivered',
        recipientName,
        codCollected: codCollected || null,
        photo,
        ...(requiresPin && pinProof),
      });
      showToast(`${reference} delivered`);
      onClose();
    },
    { messages: DELIVERY_ERROR_MESSAGES },
  );

  return (
    <Sheet
      title={`Complete ${reference}`}
      message={joinParts(delivery.customerName, delivery.dropAddress)}
      isDismissible={!formState.isSubmitting}
      onClose={onClose}
      footer={
        <>
          <FormError control={control} />
          <Button
            label="Confirm delivery"
            icon={Check}
            isLoading={formState.isSubmitting}
            requiresNetwork
            onPress={submitForm}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="recipientName"
        label="Received by"
        icon={User}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      {isPositiveAmount(codAmount) && (
        <MoneyField
          control={control}
          name="codCollected"
          label="Cash collected"
          hint={`${formatMoney(codAmount, currency)} is due.`}
          selectTextOnFocus
        />
      )}
      {cashDifference && (
        <Notice
          tone="warning"
          message={`That’s ${cashDifference}. The rider’s cash balance will show it.`}
        />
      )}
      {requiresPin && !isPinOverridden && (
        <CodeField
          control={control}
          name="pin"
          label="Customer’s PIN"
          digitCount={4}
          autoComplete="off"
        />
      )}
      {isPinOverridden && (
        <TextField
          control={control}
          name="pinOverrideReason"
          label="Reason for skipping the PIN"
          hint="Saved in the audit log with your name."
        />
      )}
      {requiresPin && (
        <Button
          label={isPinOverridden ? 'Enter the PIN instead' : 'Complete without the PIN'}
          variant="text"
          size="small"
          onPress={() => setIsPinOverridden(!isPinOverridden)}
        />
      )}
      <ProofPhotoPicker photo={photo} onChange={setPhoto} />
    </Sheet>
  );
}
