import type { DeliveryStatus } from '../../services/api/generated/endpoints.schemas';
import { STATUS_APPEARANCES } from '../../utils/deliveryLabels';
import { Chip } from '../shared';

export function StatusChip({ status }: { status: DeliveryStatus }) {
  return <Chip hasDot {...STATUS_APPEARANCES[status]} />;
}
