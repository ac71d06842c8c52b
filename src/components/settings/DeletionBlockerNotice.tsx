import { useAppNavigation, type AppNavigation } from '../../navigation/hooks';
import { Notice } from '../shared';

interface DeletionBlocker {
  title: string;
  message: string;
  openNextStep: (navigation: AppNavigation) => void;
}

const BLOCKERS: Partial<Record<string, DeletionBlocker>> = {
  active_deliveries: {
    title: 'You have active deliveries',
    message: 'Complete or cancel them first.',
    openNextStep: navigation => navigation.popTo('Tabs', { screen: 'Deliveries' }),
  },
  unpaid_invoices: {
    title: 'You have unpaid invoices',
    message: 'Pay them first. Billing has the bank transfer details.',
    openNextStep: navigation => navigation.replace('Billing'),
  },
  uninvoiced_fees: {
    title: 'Some delivery fees aren’t invoiced yet',
    message: 'Tap “Invoice now” in Billing, and pay that invoice first.',
    openNextStep: navigation => navigation.replace('Billing'),
  },
  courier_cash_unsettled: {
    title: 'Platform couriers still hold your cash',
    message: 'Dropline has to pay it out to you first. Cash shows the amount.',
    openNextStep: navigation => navigation.replace('Cash'),
  },
};

export function DeletionBlockerNotice({ code }: { code: string }) {
  const navigation = useAppNavigation();
  const blocker = BLOCKERS[code];
  if (!blocker) {
    return <Notice tone="warning" message="This business can’t be deleted right now." />;
  }
  return (
    <Notice
      tone="warning"
      title={blocker.title}
      message={blocker.message}
      onPress={() => blocker.openNextStep(navigation)}
    />
  );
}
