import Bike from 'lucide-react-native/icons/bike';
import { useWatch } from 'react-hook-form';

import { useRidersQuery } from '../../hooks/useRiders';
import type {
  DeliveryMode,
  DeliveryResponse,
  RiderResponse,
} from '../../services/api/generated/endpoints.schemas';
import { formatQuantity, joinParts } from '../../utils/text';
import { SegmentedField, SelectField, type Option } from '../shared';
import type { DeliveryFormHandle } from './formValues';

const MODE_OPTIONS: Option<DeliveryMode>[] = [
  { value: 'self', label: 'My rider' },
  { value: 'platform', label: 'Platform' },
  { value: 'hybrid', label: 'Hybrid' },
];
const MODE_HINTS: Partial<Record<DeliveryMode, string>> = {
  hybrid: 'Starts with your rider. You can hand it to the platform before pickup.',
};
const UNASSIGNED_OPTION: Option<string> = { value: '', label: 'Assign later' };

interface FleetFieldsProps {
  form: DeliveryFormHandle;
  /** The delivery that is being edited. */
  delivery?: DeliveryResponse;
}

export function isHandedOff(delivery: DeliveryResponse | undefined): boolean {
  return delivery?.mode === 'hybrid' && delivery.fulfilledBy === 'platform';
}

function toRiderOption(rider: RiderResponse): Option<string> {
  const load = rider.activeDeliveryCount
    ? formatQuantity(rider.activeDeliveryCount, 'active delivery', 'active deliveries')
    : 'Free';
  return {
    value: rider.id,
    label: rider.name,
    description: joinParts(load, rider.onShift && 'On shift'),
    icon: Bike,
  };
}

export function FleetFields({ form, delivery }: FleetFieldsProps) {
  const mode = useWatch({ control: form.control, name: 'mode' });
  const riderOptions = (useRidersQuery().data ?? [])
    .filter(rider => rider.active || rider.id === delivery?.riderId)
    .map(toRiderOption);
  const isWithPlatform = isHandedOff(delivery);

  return (
    <>
      <SegmentedField
        control={form.control}
        name="mode"
        label="Who delivers"
        options={MODE_OPTIONS}
        hint={isWithPlatform ? 'Handed to the platform.' : MODE_HINTS[mode]}
        isDisabled={isWithPlatform}
      />
      {mode !== 'platform' && !isWithPlatform && riderOptions.length > 0 && (
        <SelectField
          control={form.control}
          name="riderId"
          label="Rider"
          icon={Bike}
          options={delivery?.riderId ? riderOptions : [UNASSIGNED_OPTION, ...riderOptions]}
        />
      )}
    </>
  );
}
