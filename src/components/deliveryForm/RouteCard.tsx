import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { LocationResponse } from '../../services/api/generated/endpoints.schemas';
import { colors, sizes, spacing, type Tone } from '../../theme';
import { formatDistance, joinParts } from '../../utils/text';
import { AddressPicker } from '../geo/AddressPicker';
import { AppText, FieldErrorText, IconCircle, OptionSheet, RowGroup, Touchable } from '../shared';
import type { DeliveryFormHandle } from './formValues';

interface RouteCardProps {
  form: DeliveryFormHandle;
  locations: readonly LocationResponse[];
  distanceKm: number | undefined;
  /** The quote's objection to the drop-off, which is known before a save. */
  rangeError: string | undefined;
}

interface StopRowProps {
  icon: LucideIcon;
  tone: Tone;
  caption: string;
  valueText: string | undefined;
  placeholder: string;
  trailing: ReactNode;
  errorMessage: string | undefined;
  onPress: () => void;
}

function StopRow({ icon, tone, caption, valueText, errorMessage, ...props }: StopRowProps) {
  return (
    <View style={!!errorMessage && styles.invalidStop}>
      <Touchable onPress={props.onPress} pressedScale={0.985} style={styles.stop}>
        <IconCircle icon={icon} tone={errorMessage ? 'danger' : tone} />
        <View style={styles.stopText}>
          <AppText variant="caption" isMuted>
            {caption}
          </AppText>
          <AppText variant="bodyStrong" isMuted={!valueText} numberOfLines={2}>
            {valueText || props.placeholder}
          </AppText>
        </View>
        {props.trailing}
      </Touchable>
      {!!errorMessage && <FieldErrorText message={errorMessage} />}
    </View>
  );
}

export function RouteCard({ form, locations, distanceKm, rangeError }: RouteCardProps) {
  const pickupField = useController({ control: form.control, name: 'locationId' });
  const dropOffField = useController({ control: form.control, name: 'dropOff' });
  const [openPicker, setOpenPicker] = useState<'pickup' | 'dropOff' | null>(null);

  const pickup = locations.find(location => location.id === pickupField.field.value);
  const dropOff = dropOffField.field.value;

  return (
    <>
      <RowGroup>
        <StopRow
          icon={Store}
          tone="neutral"
          caption="Pickup"
          valueText={pickup?.label}
          placeholder="Choose a location"
          trailing={<ChevronDown size={18} color={colors.textMuted} />}
          errorMessage={pickupField.fieldState.error?.message}
          onPress={() => setOpenPicker('pickup')}
        />
        <StopRow
          icon={MapPin}
          tone="success"
          caption={joinParts('Drop-off', distanceKm !== undefined && formatDistance(distanceKm))}
          valueText={dropOff.address}
          placeholder="Search or set a pin"
          trailing={
            dropOff.address ? (
              <AppText variant="bodyStrong" color={colors.link}>
                {dropOff.lat === undefined ? 'Set pin' : 'Move pin'}
              </AppText>
            ) : (
              <Search size={18} color={colors.link} />
            )
          }
          errorMessage={dropOffField.fieldState.error?.message ?? rangeError}
          onPress={() => setOpenPicker('dropOff')}
        />
      </RowGroup>

      {openPicker === 'pickup' && (
        <OptionSheet
          title="Pickup"
          options={locations.map(({ id, label, address }) => ({
            value: id,
            label,
            description: address,
            icon: Store,
          }))}
          value={pickupField.field.value}
          onChange={locationId => {
            pickupField.field.onChange(locationId);
            form.clearErrors(dropOff.lat === undefined ? 'locationId' : ['locationId', 'dropOff']);
          }}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'dropOff' && (
        <AddressPicker
          kind="dropOff"
          initialValue={dropOff}
          pickup={pickup}
          onConfirm={value => {
            dropOffField.field.onChange(value);
            form.clearErrors('dropOff');
            setOpenPicker(null);
          }}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: 10,
  },
  invalidStop: { paddingBottom: spacing.sm },
  stopText: { flex: 1, gap: 2 },
});
