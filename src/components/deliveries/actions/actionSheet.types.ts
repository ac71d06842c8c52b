import type { DeliveryResponse } from '../../../services/api/generated/endpoints.schemas';

export interface DeliverySheetProps {
  delivery: DeliveryResponse;
  onClose: () => void;
}

export interface BulkSheetProps {
  deliveries: DeliveryResponse[];
  /** The failure of the last submit. */
  error: unknown;
  isSaving: boolean;
  onClose: () => void;
}
