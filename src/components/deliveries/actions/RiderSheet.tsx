import Bike from 'lucide-react-native/icons/bike';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { DELIVERY_ERROR_MESSAGES } from '../../../hooks/useDeliveries';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRankedRidersQuery } from '../../../hooks/useRankedRiders';
import { useAppNavigation } from '../../../navigation/hooks';
import type { RankedRiderResponse } from '../../../services/api/generated/endpoints.schemas';
import { colors } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatDistance, formatQuantity, joinParts } from '../../../utils/text';
import {
  Avatar,
  Button,
  Chip,
  EmptyState,
  ListRow,
  Notice,
  QueryView,
  Sheet,
  SkeletonList,
} from '../../shared';
import type { BulkSheetProps } from './actionSheet.types';
import { describeDeliveries } from './describeDeliveries';

interface RiderSheetProps extends BulkSheetProps {
  onChoose: (rider: RankedRiderResponse) => void;
  /** Given when the platform could take these deliveries in place of a rider. */
  onHandOff?: () => void;
}

/** A shift starts in the portal, so a rider without a portal link is neither on nor off shift. */
function isOffShift({ hasPortalLink, onShift }: RankedRiderResponse): boolean {
  return hasPortalLink && !onShift;
}

function describeDistance(distanceKm: number): string {
  return distanceKm === 0 ? 'At the pickup' : `${formatDistance(distanceKm)} from pickup`;
}

function describeRider(rider: RankedRiderResponse): string {
  const { activeDeliveryCount, distanceKm } = rider;
  return joinParts(
    activeDeliveryCount === 0
      ? 'Free'
      : formatQuantity(activeDeliveryCount, 'delivery', 'deliveries'),
    distanceKm !== null && describeDistance(distanceKm),
    isOffShift(rider) && 'Off shift',
  );
}

export function RiderSheet({
  deliveries,
  error,
  isSaving,
  onChoose,
  onHandOff,
  onClose,
}: RiderSheetProps) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [firstDelivery] = deliveries;
  const ridersQuery = useRankedRidersQuery({
    lat: firstDelivery.pickupLat,
    lng: firstDelivery.pickupLng,
  });
  const [chosenRiderId, setChosenRiderId] = useState<string | null>(null);

  const renderRider = (
    rider: RankedRiderResponse,
    index: number,
    riders: RankedRiderResponse[],
  ) => {
    const isCurrent = deliveries.every(delivery => delivery.riderId === rider.id);
    const isBest = index === 0 && riders.length > 1 && !isOffShift(rider);
    const chip = isCurrent ? (
      <Chip label="Assigned" tone="info" />
    ) : (
      isBest && <Chip label="Best match" tone="success" />
    );
    return (
      <ListRow
        key={rider.id}
        title={rider.name}
        subtitle={describeRider(rider)}
        leading={<Avatar name={rider.name} tone={isOffShift(rider) ? 'neutral' : 'accent'} />}
        trailing={
          isSaving && rider.id === chosenRiderId ? (
            <ActivityIndicator aria-label="Assigning" color={colors.brand} />
          ) : (
            chip
          )
        }
        isDisabled={isSaving || !isOnline}
        onPress={() => {
          setChosenRiderId(rider.id);
          onChoose(rider);
        }}
      />
    );
  };

  const addRider = () => {
    onClose();
    navigation.navigate('RiderForm');
  };

  return (
    <Sheet
      title={`Assign ${describeDeliveries(deliveries)}`}
      message={
        deliveries.length === 1
          ? joinParts(firstDelivery.customerName, firstDelivery.dropAddress)
          : undefined
      }
      isDismissible={!isSaving}
      onClose={onClose}
      footer={
        onHandOff && (
          <Button
            label="Hand to platform instead"
            variant="secondary"
            isDisabled={isSaving}
            onPress={onHandOff}
          />
        )
      }
    >
      {!!error && (
        <Notice tone="danger" message={getErrorMessage(error, DELIVERY_ERROR_MESSAGES)} />
      )}
      <QueryView query={ridersQuery} skeleton={<SkeletonList count={3} />}>
        {riders =>
          riders.length > 0 ? (
            <View>{riders.map(renderRider)}</View>
          ) : (
            <EmptyState
              icon={Bike}
              title="No active riders"
              message="Add a rider, then assign this delivery to them."
            >
              <Button label="Add rider" requiresNetwork onPress={addRider} />
            </EmptyState>
          )
        }
      </QueryView>
    </Sheet>
  );
}
