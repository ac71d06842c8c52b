import { Image, StyleSheet } from 'react-native';

import { useProofPhotoQuery } from '../../../hooks/useDeliveries';
import type { DeliveryResponse } from '../../../services/api/generated/endpoints.schemas';
import { colors, radii, tones } from '../../../theme';
import { formatCashDifference } from '../../../utils/deliveryCash';
import { formatMoney, isPositiveAmount } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import { DetailRow, Notice, RowGroup, SectionTitle, Skeleton } from '../../shared';

const PHOTO_HEIGHT = 240;

function ProofPhoto({ delivery }: { delivery: DeliveryResponse }) {
  const { data: uri, isError, isPaused, refetch } = useProofPhotoQuery(delivery);
  if (uri) {
    return (
      <Image
        source={{ uri }}
        accessibilityLabel="Proof of delivery photo"
        resizeMode="contain"
        style={styles.photo}
      />
    );
  }
  if (isPaused) {
    return <Notice tone="neutral" message="The photo will load when you’re back online." />;
  }
  if (isError) {
    return (
      <Notice
        tone="danger"
        message="Couldn’t load the photo."
        actionLabel="Retry"
        onPress={() => void refetch()}
      />
    );
  }
  return <Skeleton height={PHOTO_HEIGHT} radius={radii.card} />;
}

export function ProofOfDelivery({ delivery }: { delivery: DeliveryResponse }) {
  const { recipientName, codAmount, codCollected, currency } = delivery;
  const cashDifference = formatCashDifference(delivery, codCollected);
  const hasCash =
    codCollected !== null && (isPositiveAmount(codAmount) || isPositiveAmount(codCollected));

  return (
    <>
      <SectionTitle title="Proof of delivery" />
      {!!delivery.proofPhotoUrl && <ProofPhoto delivery={delivery} />}
      {(!!recipientName || hasCash) && (
        <RowGroup>
          {!!recipientName && <DetailRow label="Received by" value={recipientName} />}
          {hasCash && (
            <DetailRow
              label="Cash collected"
              value={joinParts(formatMoney(codCollected, currency), cashDifference)}
              valueColor={cashDifference ? tones.danger.foreground : undefined}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { height: PHOTO_HEIGHT, borderRadius: radii.card, backgroundColor: colors.divider },
});
