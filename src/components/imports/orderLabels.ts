import type { ReviewReason, SkipReason } from '../../services/api/generated/endpoints.schemas';

export const REVIEW_REASON_LABELS: Record<ReviewReason, { title: string; action: string }> = {
  address_not_found: { title: 'Needs a pin', action: 'Set pin' },
  out_of_range: { title: 'Outside hyperlocal range', action: 'Check address' },
  missing_phone: { title: 'No phone', action: 'Add phone' },
  invalid_phone: { title: 'Phone doesn’t work', action: 'Fix phone' },
  missing_name: { title: 'No name', action: 'Add name' },
  currency_mismatch: { title: 'Cash in another currency', action: 'Set amount' },
  delivery_limit_reached: { title: 'Monthly limit reached', action: 'Open order' },
  location_deleted: { title: 'No pickup location', action: 'Choose pickup' },
  ambiguous_date: { title: 'Unclear date', action: 'Set date' },
  ambiguous_amount: { title: 'Unclear amount', action: 'Set amount' },
  invalid_value: { title: 'Needs a fix', action: 'Fix order' },
  repeated_row: { title: 'Possible duplicate', action: 'Check order' },
  reopened: { title: 'Reopened in the shop', action: 'Check order' },
  unknown_status: { title: 'Unknown status', action: 'Check order' },
  unreadable: { title: 'Unreadable order', action: 'Enter order' },
};

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  no_shipping: 'Nothing to ship',
  local_pickup: 'Local pickup',
  unpaid: 'Not paid yet',
  finished: 'Already finished',
  cancelled: 'Cancelled',
  not_an_order: 'Not an order',
};
