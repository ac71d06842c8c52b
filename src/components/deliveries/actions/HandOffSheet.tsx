import Truck from 'lucide-react-native/icons/truck';
import { View } from 'react-native';

import { DELIVERY_ERROR_MESSAGES } from '../../../hooks/useDeliveries';
import { useQuoteQuery } from '../../../hooks/useDeliveryForm';
import { formatReference } from '../../../utils/deliveryLabels';
import { formatCents, formatMoney, parseCents } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import { AppText, ConfirmSheet, DetailRow, Divider } from '../../shared';
import { NoCourierNotice } from '../NoCourierNotice';
import type { BulkSheetProps } from './actionSheet.types';
import { describeDeliveries } from './describeDeliveries';

export function HandOffSheet({
  deliveries,
  error,
  isSaving,
  onConfirm,
  onClose,
}: BulkSheetProps & { onConfirm: () => void }) {
  const [{ currency, locationId, dropLat, dropLng }] = deliveries;
  const quote = useQuoteQuery({ locationId, dropLat, dropLng }).data;
  const totalCents = deliveries.reduce(
    (sum, { handoffFee }) => sum + parseCents(handoffFee ?? '0'),
    0n,
  );
  const totalFee = formatMoney(formatCents(totalCents), currency);

  return (
    <ConfirmSheet
      icon={Truck}
      title={`Hand ${describeDeliveries(deliveries)} to the platform?`}
      message="A platform courier takes over from your riders. You can take a delivery back, free of charge, until it’s picked up."
      confirmLabel={`Hand over for ${totalFee}`}
      cancelLabel="Not now"
      isLoading={isSaving}
      error={error}
      errorMessages={DELIVERY_ERROR_MESSAGES}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {quote?.hasCourierNearby === false && <NoCourierNotice />}
      <View>
        {deliveries.length > 1 &&
          deliveries.map(({ id, reference, customerName, handoffFee }) => (
            <DetailRow
              key={id}
              label={joinParts(formatReference(reference), customerName)}
              value={handoffFee ? formatMoney(handoffFee, currency) : 'Can’t be handed over'}
            />
          ))}
        <Divider />
        <DetailRow label="Platform fee" value={<AppText variant="heading">{totalFee}</AppText>} />
      </View>
    </ConfirmSheet>
  );
}
