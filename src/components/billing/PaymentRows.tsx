import Landmark from 'lucide-react-native/icons/landmark';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  BILLING_ERROR_MESSAGES,
  useCreateFeeInvoiceMutation,
  useManageMethodMutation,
} from '../../hooks/useBilling';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTimeZone } from '../../hooks/useSession';
import type { SubscriptionResponse } from '../../services/api/generated/endpoints.schemas';
import { colors } from '../../theme';
import { formatMoney } from '../../utils/money';
import { formatQuantity } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { showToast } from '../../utils/toast';
import { ConfirmSheet, ListRow, RowGroup } from '../shared';

interface PaymentRowsProps {
  subscription: SubscriptionResponse;
}

interface FeeInvoiceSheetProps {
  subscription: SubscriptionResponse;
  onClose: () => void;
}

export function PaymentRows({ subscription }: PaymentRowsProps) {
  const isOnline = useIsOnline();
  const manageMethod = useManageMethodMutation();
  const [isFeeSheetOpen, setIsFeeSheetOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Landmark}
          title="Payment method"
          subtitle="Bank transfer"
          isDisabled={!isOnline}
          trailing={
            manageMethod.isPending ? (
              <ActivityIndicator aria-label="Opening" color={colors.textMuted} />
            ) : undefined
          }
          onPress={() => !manageMethod.isPending && manageMethod.mutate()}
        />
        {subscription.uninvoicedDeliveryCount > 0 && (
          <ListRow
            icon={Truck}
            tone="info"
            title="Fees not yet invoiced"
            subtitle={describeFees(subscription)}
            onPress={() => setIsFeeSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isFeeSheetOpen && (
        <FeeInvoiceSheet subscription={subscription} onClose={() => setIsFeeSheetOpen(false)} />
      )}
    </>
  );
}

function FeeInvoiceSheet({ subscription, onClose }: FeeInvoiceSheetProps) {
  const timeZone = useTimeZone();
  const createInvoice = useCreateFeeInvoiceMutation();
  // Kept from the moment of opening, since the fees drop to zero just before the sheet closes.
  const [fees] = useState(() => describeFees(subscription));
  const renewalDate = formatDate(subscription.periodEnd, timeZone);

  return (
    <ConfirmSheet
      icon={Truck}
      tone="info"
      title="Invoice these fees now?"
      message={`On ${renewalDate} we’ll invoice ${fees}. To settle sooner, for example before closing your business, get an invoice now.`}
      confirmLabel="Invoice now"
      cancelLabel={`Wait until ${renewalDate}`}
      isLoading={createInvoice.isPending}
      error={createInvoice.error}
      errorMessages={BILLING_ERROR_MESSAGES}
      onClose={onClose}
      onConfirm={() =>
        createInvoice.mutate(undefined, {
          onSuccess: invoice => {
            onClose();
            showToast(`Invoice ${invoice.number} is ready`);
          },
        })
      }
    />
  );
}

function describeFees({ uninvoicedFees, uninvoicedDeliveryCount, currency }: SubscriptionResponse) {
  const deliveries = formatQuantity(
    uninvoicedDeliveryCount,
    'platform delivery',
    'platform deliveries',
  );
  return `${formatMoney(uninvoicedFees, currency)} for ${deliveries}`;
}
