import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { View } from 'react-native';

import { BILLING_ERROR_MESSAGES, useChangePlanMutation } from '../../hooks/useBilling';
import { useTimeZone } from '../../hooks/useSession';
import type {
  PlanOption,
  SubscriptionResponse,
} from '../../services/api/generated/endpoints.schemas';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { showToast } from '../../utils/toast';
import { ConfirmSheet, DetailRow, Divider, Notice } from '../shared';

interface PlanChangeSheetProps {
  plan: PlanOption;
  subscription: SubscriptionResponse;
  onChanged: () => void;
  onClose: () => void;
}

export function PlanChangeSheet({ plan, subscription, onChanged, onClose }: PlanChangeSheetProps) {
  const renewalDate = formatDate(subscription.periodEnd, useTimeZone());
  const changePlan = useChangePlanMutation();
  // Kept from the moment of opening, since the current plan changes just before the sheet closes.
  const [{ successMessage, ...wording }] = useState(() =>
    describeChange(plan, subscription.plan.name, renewalDate),
  );
  const { currency, usedDeliveries } = subscription;

  return (
    <ConfirmSheet
      {...wording}
      isLoading={changePlan.isPending}
      error={changePlan.error}
      errorMessages={BILLING_ERROR_MESSAGES}
      onClose={onClose}
      onConfirm={() =>
        changePlan.mutate(plan.id, {
          onSuccess: () => {
            onChanged();
            showToast(successMessage);
          },
        })
      }
    >
      <View>
        {plan.change === 'upgrade' && (
          <>
            <DetailRow label="Invoiced today" value={formatMoney(plan.amountDueNow, currency)} />
            <Divider />
          </>
        )}
        <DetailRow
          label={`From ${renewalDate}`}
          value={`${formatMoney(plan.price, currency)} a month`}
        />
        <Divider />
        <DetailRow label="Deliveries" value={`${formatCount(plan.monthlyDeliveryLimit)} a month`} />
      </View>
      {usedDeliveries > plan.monthlyDeliveryLimit && (
        <Notice
          tone="warning"
          message={`You’ve already created ${formatCount(usedDeliveries)} deliveries this month, more than ${plan.name} includes.`}
        />
      )}
    </ConfirmSheet>
  );
}

function describeChange(plan: PlanOption, currentPlanName: string, renewalDate: string) {
  switch (plan.change) {
    case 'upgrade':
      return {
        icon: ArrowUp,
        title: `Upgrade to ${plan.name}?`,
        message: `Your new limits apply right away. You pay only the difference for the days until ${renewalDate}, by bank transfer.`,
        confirmLabel: 'Upgrade now',
        successMessage: `You’re now on ${plan.name}`,
      };
    case 'downgrade':
      return {
        icon: ArrowDown,
        title: `Downgrade to ${plan.name}?`,
        message: `You keep ${currentPlanName} until ${renewalDate}. The API keys and webhooks you have keep working after that.`,
        confirmLabel: `Downgrade on ${renewalDate}`,
        successMessage: `You move to ${plan.name} on ${renewalDate}`,
      };
    case 'none':
      return {
        icon: Undo2,
        title: `Stay on ${plan.name}?`,
        message: 'This cancels your downgrade, and your plan renews as usual.',
        confirmLabel: 'Keep my plan',
        successMessage: `You’re staying on ${plan.name}`,
      };
  }
}
