import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import { useHasPermission, useTimeZone } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/hooks';
import type { DeliveryResponse } from '../../../services/api/generated/endpoints.schemas';
import { MODE_LABELS, SIZE_LABELS, SOURCE_LABELS } from '../../../utils/deliveryLabels';
import { formatMoney, isPositiveAmount } from '../../../utils/money';
import { formatPhone } from '../../../utils/phone';
import { formatDistance } from '../../../utils/text';
import { formatDateTime } from '../../../utils/time';
import { DetailRow, ListRow, RowGroup, SectionTitle } from '../../shared';

function getFacts(delivery: DeliveryResponse, timeZone: string): Record<string, string | null> {
  const { currency, codAmount, scheduledAt } = delivery;
  const fee = delivery.feeFinal ?? delivery.feeQuoted;
  const isHandedOff = delivery.mode === 'hybrid' && delivery.fulfilledBy === 'platform';
  return {
    Mode: isHandedOff ? 'Hybrid, handed to the platform' : MODE_LABELS[delivery.mode],
    Rider: delivery.riderName,
    Courier: delivery.courierName,
    'Platform job': delivery.platformJobId,
    [delivery.feeFinal ? 'Final fee' : 'Quoted fee']: fee && formatMoney(fee, currency),
    'Cash on delivery': isPositiveAmount(codAmount) ? formatMoney(codAmount, currency) : null,
    'Failure note': delivery.failNote,
    Items: delivery.itemsNote,
    'Parcel size': SIZE_LABELS[delivery.size],
    'Customer phone': formatPhone(delivery.customerPhone),
    Pickup: `${delivery.pickupLabel}\n${delivery.pickupAddress}`,
    Distance: formatDistance(delivery.distanceKm),
    'Scheduled for': scheduledAt && formatDateTime(scheduledAt, timeZone),
    Source: SOURCE_LABELS[delivery.source],
  };
}

export function DeliveryFacts({ delivery }: { delivery: DeliveryResponse }) {
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const canReadAudit = useHasPermission('delivery_audit:read');
  const { retryOfId } = delivery;

  return (
    <>
      <SectionTitle title="Details" />
      <RowGroup>
        {Object.entries(getFacts(delivery, timeZone)).map(([label, value]) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </RowGroup>
      {(canReadAudit || !!retryOfId) && (
        <RowGroup>
          {!!retryOfId && (
            <ListRow
              icon={RotateCcw}
              title="Earlier attempt"
              subtitle="The failed delivery that this one repeats"
              onPress={() => navigation.push('DeliveryDetail', { deliveryId: retryOfId })}
            />
          )}
          {canReadAudit && (
            <ListRow
              icon={ScrollText}
              title="Audit entries"
              subtitle="Who changed what, and when"
              onPress={() => navigation.navigate('AuditLog', { targetId: delivery.id })}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
