import { hasErrorCode } from '../../../services/api/apiError';
import type {
  CsvField,
  CsvLayout,
  RowResult,
} from '../../../services/api/generated/endpoints.schemas';
import type { ChipAppearance } from '../../shared';

export const CSV_IMPORT_TITLE = 'Import orders';

export const FIELD_LABELS: Record<CsvField, string> = {
  reference: 'Order number',
  customerName: 'Customer name',
  customerLastName: 'Last name',
  customerPhone: 'Phone',
  dropAddress: 'Address',
  dropNumber: 'House number',
  dropUnit: 'Apartment',
  dropCity: 'City',
  dropLat: 'Latitude',
  dropLng: 'Longitude',
  itemsNote: 'Items',
  instructions: 'Notes',
  size: 'Parcel size',
  codAmount: 'Cash to collect',
  currency: 'Currency',
  scheduledAt: 'Scheduled for',
  scheduledTime: 'Time of day',
  windowEnd: 'Deliver by',
  mode: 'Who delivers',
  status: 'Order status',
};

export const LAYOUT_LABELS: Record<CsvLayout, string | null> = {
  shopify: 'Shopify export',
  onfleet: 'Onfleet file',
  generic: null,
};

export const RESULT_APPEARANCES: Record<RowResult, ChipAppearance> = {
  ready: { label: 'Ready', tone: 'success' },
  needs_review: { label: 'To fix', tone: 'warning' },
  duplicate: { label: 'Already imported', tone: 'neutral' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

/** The server words these two errors for the merchant, with the row and the fix. */
export function getFileErrorMessage(error: unknown): string | undefined {
  return hasErrorCode(error, 'invalid_csv', 'payload_too_large') ? error.problem.detail : undefined;
}
