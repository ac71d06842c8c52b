import { useDeliveryActions } from '../../components/deliveries/actions/useDeliveryActions';
import type { OfferedAction } from '../../components/deliveries/deliveryAppearance';
import { CallRiderRow } from '../../components/deliveries/detail/CallRiderRow';
import { CustomerPanel } from '../../components/deliveries/detail/CustomerPanel';
import { DeliveryActionFooter } from '../../components/deliveries/detail/DeliveryActionFooter';
import {
  DeliveryDetailSkeleton,
  TimelineSkeleton,
} from '../../components/deliveries/detail/DeliveryDetailSkeleton';
import { DeliveryFacts } from '../../components/deliveries/detail/DeliveryFacts';
import { DeliveryHeadline } from '../../components/deliveries/detail/DeliveryHeadline';
import { DeliveryMap } from '../../components/deliveries/detail/DeliveryMap';
import { DeliveryToolbar } from '../../components/deliveries/detail/DeliveryToolbar';
import { MapSheetLayout } from '../../components/deliveries/detail/MapSheetLayout';
import { NextAttemptNotice } from '../../components/deliveries/detail/NextAttemptNotice';
import { ProofOfDelivery } from '../../components/deliveries/detail/ProofOfDelivery';
import { StatusTimeline } from '../../components/deliveries/detail/StatusTimeline';
import { QueryFallback, StaleNotice } from '../../components/shared';
import { useLiveDelivery } from '../../hooks/useLiveDelivery';
import { useRouteParams } from '../../navigation/hooks';
import { isActiveDelivery } from '../../services/query/deliveryFeed';
import { formatReference } from '../../utils/deliveryLabels';

export function DeliveryDetailScreen() {
  const { deliveryId } = useRouteParams<'DeliveryDetail'>();
  const { delivery, position, detailQuery, syncState } = useLiveDelivery(deliveryId);
  const { startAction, savingIds, actionSheet } = useDeliveryActions();

  if (!delivery) {
    return (
      <MapSheetLayout>
        <QueryFallback query={detailQuery} skeleton={<DeliveryDetailSkeleton />} />
      </MapSheetLayout>
    );
  }
  const startDeliveryAction = (action: OfferedAction) => startAction(action, [delivery]);

  return (
    <MapSheetLayout
      title={formatReference(delivery.reference)}
      renderMap={edgePadding => (
        <DeliveryMap delivery={delivery} position={position} edgePadding={edgePadding} />
      )}
      actions={<DeliveryToolbar delivery={delivery} onAction={startDeliveryAction} />}
      footer={
        <DeliveryActionFooter
          delivery={delivery}
          isSaving={savingIds.length > 0}
          onAction={startDeliveryAction}
        />
      }
    >
      <StaleNotice query={syncState} />
      <DeliveryHeadline delivery={delivery} position={position} />
      {detailQuery.data?.nextAttempt && (
        <NextAttemptNotice attempt={detailQuery.data.nextAttempt} />
      )}
      <CustomerPanel delivery={delivery} />
      {detailQuery.data ? (
        <StatusTimeline delivery={detailQuery.data} />
      ) : (
        detailQuery.isFetching && <TimelineSkeleton />
      )}
      {!!delivery.riderId && isActiveDelivery(delivery) && (
        <CallRiderRow riderId={delivery.riderId} />
      )}
      {delivery.status === 'delivered' && <ProofOfDelivery delivery={delivery} />}
      <DeliveryFacts delivery={delivery} />
      {actionSheet}
    </MapSheetLayout>
  );
}
