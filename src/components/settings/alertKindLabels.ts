import type { AlertKind } from '../../services/api/generated/endpoints.schemas';

export const ALERT_KIND_LABELS: Record<AlertKind, { title: string; subtitle: string }> = {
  delivery_failed: { title: 'Failed deliveries', subtitle: 'A delivery couldn’t be completed' },
  no_courier: { title: 'No courier found', subtitle: 'A platform delivery has waited 10 minutes' },
  order_needs_review: { title: 'Orders to review', subtitle: 'A shop order needs a detail fixed' },
  order_cancelled: { title: 'Cancelled orders', subtitle: 'Your shop cancelled an order' },
  delivery_limit_near: {
    title: 'Plan limit is near',
    subtitle: '80% of the month’s deliveries are used',
  },
  delivery_limit_reached: {
    title: 'Plan limit reached',
    subtitle: 'New deliveries are being refused',
  },
  invoice_issued: { title: 'New invoices', subtitle: 'An invoice is ready to pay' },
  invoice_overdue: { title: 'Overdue invoices', subtitle: 'An invoice is past its due date' },
  webhook_disabled: { title: 'Disabled webhooks', subtitle: 'An endpoint failed for three days' },
};
