import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useSettleCashMutation } from '../../hooks/useCash';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { hasErrorCode } from '../../services/api/apiError';
import type { RiderCashBalance } from '../../services/api/generated/endpoints.schemas';
import { formatCents, formatMoney, parseCents } from '../../utils/money';
import { formatQuantity } from '../../utils/text';
import { showErrorToast, showToast } from '../../utils/toast';
import { createTextSchema, moneySchema } from '../../utils/validation';
import { Button, FormError, MoneyField, Notice, Sheet, TextField } from '../shared';

interface SettleSheetProps {
  /** The balance when the sheet opened. The server refuses the settlement if it has changed. */
  balance: RiderCashBalance;
  onClose: () => void;
}

const settlementSchema = z.object({ remitted: moneySchema, note: createTextSchema(200) });

const CONFLICT_MESSAGES = {
  nothing_to_settle: 'This cash has already been settled.',
  cash_balance_changed: 'The balance has just changed. Check the new amount and settle again.',
};

export function SettleSheet({ balance, onClose }: SettleSheetProps) {
  const { riderId, riderName, outstanding, unsettledCount } = balance;
  const { currency } = useSession().partner;
  const mutation = useSettleCashMutation();
  const form = useForm({
    resolver: zodResolver(settlementSchema),
    defaultValues: { remitted: outstanding, note: '' },
  });

  const remitted = moneySchema.safeParse(
    useWatch({ control: form.control, name: 'remitted' }),
  ).data;
  const missingCents = remitted ? parseCents(outstanding) - parseCents(remitted) : 0n;
  const formatDifference = (cents: bigint) => formatMoney(formatCents(cents), currency);

  const submitForm = useSubmit(form, async values => {
    try {
      await mutation.mutateAsync({ riderId, outstanding, ...values });
      showToast(`Settled with ${riderName}`);
    } catch (error) {
      if (!hasErrorCode(error, ...Object.keys(CONFLICT_MESSAGES))) {
        throw error;
      }
      showErrorToast(error, CONFLICT_MESSAGES);
    }
    onClose();
  });

  const deliveryCount = formatQuantity(unsettledCount, 'delivery', 'deliveries');
  return (
    <Sheet
      title={`Settle with ${riderName}`}
      message={`${formatMoney(outstanding, currency)} collected on ${deliveryCount}. Count the cash before you confirm: this can’t be undone.`}
      onClose={onClose}
      isDismissible={!mutation.isPending}
      footer={
        <Button
          label="Confirm settlement"
          requiresNetwork
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <MoneyField control={form.control} name="remitted" label="Cash handed in" selectTextOnFocus />
      {missingCents > 0n && (
        <Notice
          tone="warning"
          message={`${formatDifference(missingCents)} less than was collected. It will be recorded as a shortfall.`}
        />
      )}
      {missingCents < 0n && (
        <Notice message={`${formatDifference(-missingCents)} more than was collected.`} />
      )}
      <TextField control={form.control} name="note" label="Note" placeholder="Optional" />
      <FormError control={form.control} />
    </Sheet>
  );
}
