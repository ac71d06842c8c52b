import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { useManageMethodMutation } from '../../hooks/useBilling';
import { useTimeZone } from '../../hooks/useSession';
import type { SubscriptionResponse } from '../../services/api/generated/endpoints.schemas';
import { formatDate } from '../../utils/time';
import { Notice } from '../shared';

interface SubscriptionNoticeProps {
  subscription: SubscriptionResponse;
}

/** Shows the most urgent of: a past-due account, a used-up quota and a scheduled downgrade. */
export function SubscriptionNotice({ subscription }: SubscriptionNoticeProps) {
  const timeZone = useTimeZone();
  const manageMethod = useManageMethodMutation();
  const renewalDate = formatDate(subscription.periodEnd, timeZone);

  if (subscription.status === 'past_due') {
    return (
      <Notice
        tone="danger"
        title="Payment overdue"
        message="You have the Free plan’s limits until your transfer arrives."
        actionLabel="How to pay"
        onPress={() => manageMethod.mutate()}
      />
    );
  }
  if (subscription.usedDeliveries >= subscription.monthlyDeliveryLimit) {
    return (
      <Notice
        tone="warning"
        title="No deliveries left this month"
        message={`Upgrade now, or wait until ${renewalDate}.`}
      />
    );
  }
  if (subscription.nextPlan) {
    return (
      <Notice
        icon={CalendarClock}
        title={`Moving to ${subscription.nextPlan.name} on ${renewalDate}`}
        message={`You keep ${subscription.plan.name} until then.`}
      />
    );
  }
  return null;
}
