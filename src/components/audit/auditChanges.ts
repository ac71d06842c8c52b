import type {
  AuditEntryResponse,
  PartnerResponse,
} from '../../services/api/generated/endpoints.schemas';
import { BUSINESS_TYPE_LABELS, ROLE_LABELS } from '../../utils/accountLabels';
import {
  FAIL_REASON_LABELS,
  formatReference,
  MODE_LABELS,
  SIZE_LABELS,
} from '../../utils/deliveryLabels';
import { formatMoney } from '../../utils/money';
import { formatPhone } from '../../utils/phone';
import { formatQuantity } from '../../utils/text';
import { formatDate, formatLocalDate, formatTime } from '../../utils/time';
import { formatTimeZone } from '../../utils/timeZones';
import { ALERT_KIND_LABELS } from '../settings/alertKindLabels';
import { formatIdentifier } from './auditActions';

type RegionalSettings = Pick<PartnerResponse, 'currency' | 'timeZone'>;
type Formatter = (value: string, settings: RegionalSettings) => string;

export interface FieldChange {
  label: string;
  /** Null where the field had no value. */
  before: string | null;
  after: string | null;
}

function createLookup(labels: Partial<Record<string, string>>): Formatter {
  return value => labels[value] ?? formatIdentifier(value);
}

const formatAmount: Formatter = (amount, { currency }) => formatMoney(amount, currency);
const formatCoordinate: Formatter = degrees => Number(degrees).toFixed(5);
const formatDayOnly: Formatter = localDate => formatLocalDate(localDate, 'd MMM yyyy');
const formatInstant: Formatter = (instant, { timeZone }) =>
  `${formatDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
const formatSwitch = createLookup({ true: 'On', false: 'Off' });

/** In display order. Any other field follows these, under its own name and with its value as text. */
const FIELDS: Partial<Record<string, { label: string; format?: Formatter }>> = {
  reference: { label: 'Reference', format: formatReference },
  name: { label: 'Name' },
  label: { label: 'Name' },
  status: { label: 'Status', format: formatIdentifier },
  customerName: { label: 'Customer' },
  customerPhone: { label: 'Customer phone', format: formatPhone },
  phone: { label: 'Phone', format: formatPhone },
  contactPhone: { label: 'Contact phone', format: formatPhone },
  pickupLabel: { label: 'Pickup' },
  dropAddress: { label: 'Drop-off' },
  address: { label: 'Address' },
  itemsNote: { label: 'Items' },
  size: { label: 'Parcel size', format: createLookup(SIZE_LABELS) },
  mode: { label: 'Mode', format: createLookup(MODE_LABELS) },
  fulfilledBy: { label: 'Delivered by', format: createLookup({ self: 'Your riders' }) },
  riderName: { label: 'Rider' },
  courierName: { label: 'Courier' },
  platformJobId: { label: 'Platform job' },
  codAmount: { label: 'Cash to collect', format: formatAmount },
  codCollected: { label: 'Cash collected', format: formatAmount },
  feeQuoted: { label: 'Quoted fee', format: formatAmount },
  feeFinal: { label: 'Final fee', format: formatAmount },
  scheduledAt: { label: 'Scheduled for', format: formatInstant },
  etaAt: { label: 'Promised by', format: formatInstant },
  recipientName: { label: 'Received by' },
  failReason: { label: 'Failure reason', format: createLookup(FAIL_REASON_LABELS) },
  failNote: { label: 'Failure note' },
  pinOverrideReason: { label: 'Reason for skipping the PIN' },
  dropLat: { label: 'Pin latitude', format: formatCoordinate },
  dropLng: { label: 'Pin longitude', format: formatCoordinate },
  lat: { label: 'Pin latitude', format: formatCoordinate },
  lng: { label: 'Pin longitude', format: formatCoordinate },

  role: { label: 'Role', format: createLookup(ROLE_LABELS) },
  type: { label: 'Business type', format: createLookup(BUSINESS_TYPE_LABELS) },
  timeZone: { label: 'Time zone', format: formatTimeZone },
  defaultMode: { label: 'Default mode', format: createLookup(MODE_LABELS) },
  autoAssignRiders: { label: 'Assign riders automatically', format: formatSwitch },
  autoHandoffMinutes: {
    label: 'Automatic handoff',
    format: minutes => `After ${formatQuantity(Number(minutes), 'minute')}`,
  },
  requiresDeliveryPin: { label: 'Delivery PIN', format: formatSwitch },
  ...Object.fromEntries(
    Object.entries(ALERT_KIND_LABELS).map(([kind, { title }]) => [
      kind,
      { label: title, format: formatSwitch },
    ]),
  ),

  env: { label: 'Environment', format: formatIdentifier },
  url: { label: 'URL' },
  events: { label: 'Events', format: event => formatIdentifier(event.replace('delivery.', '')) },

  deliveryCount: { label: 'Deliveries' },
  orderCount: { label: 'Orders' },
  duplicateCount: { label: 'Duplicates skipped' },
  expected: { label: 'Expected', format: formatAmount },
  collected: { label: 'Collected', format: formatAmount },
  remitted: { label: 'Handed in', format: formatAmount },
  shortfall: { label: 'Shortfall', format: formatAmount },
  amount: { label: 'Amount', format: formatAmount },
  dueAt: { label: 'Due', format: formatInstant },
  from: { label: 'From', format: formatDayOnly },
  to: { label: 'To', format: formatDayOnly },
};

function formatValue(name: string, value: unknown, settings: RegionalSettings): string | null {
  if (value === undefined || value === null || value === '') {
    return null;
  }
  if (Array.isArray(value)) {
    return value.map(item => formatValue(name, item, settings)).join(', ') || null;
  }
  const format = FIELDS[name]?.format;
  if (format) {
    return format(String(value), settings);
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return String(value);
}

export function listFieldChanges(
  { before, after }: AuditEntryResponse,
  settings: RegionalSettings,
): FieldChange[] {
  const names = new Set([...Object.keys(FIELDS), ...Object.keys({ ...before, ...after })]);
  return [...names]
    .map(name => ({
      label: FIELDS[name]?.label ?? formatIdentifier(name),
      before: formatValue(name, before?.[name], settings),
      after: formatValue(name, after?.[name], settings),
    }))
    .filter(change => change.before !== change.after);
}
