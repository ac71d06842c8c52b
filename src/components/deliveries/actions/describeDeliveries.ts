import type { DeliveryResponse } from '../../../services/api/generated/endpoints.schemas';
import { formatReference } from '../../../utils/deliveryLabels';

/** Writes "#1048" for one delivery and "3 deliveries" for several. */
export function describeDeliveries(deliveries: DeliveryResponse[]): string {
  return deliveries.length === 1
    ? formatReference(deliveries[0].reference)
    : `${deliveries.length} deliveries`;
}
