import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { AddressPicker } from '../geo/AddressPicker';
import { PhoneField, PickerBox, TextField } from '../shared';
import { LocationMap } from './LocationMap';
import type { LocationForm } from './useLocationForm';

interface LocationFieldsProps {
  form: LocationForm;
}

export function LocationFields({ form: { control, setFocus } }: LocationFieldsProps) {
  const { field, fieldState } = useController({ control, name: 'address' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PickerBox
        label="Address"
        icon={MapPin}
        placeholder="Search or drop a pin"
        valueText={field.value?.address}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {field.value && <LocationMap {...field.value} />}
      <TextField
        control={control}
        name="label"
        label="Location name"
        placeholder="Main store"
        icon={Store}
        autoCapitalize="sentences"
        onNext={() => setFocus('contactPhone')}
      />
      <PhoneField
        control={control}
        name="contactPhone"
        label="Contact phone"
        hint="Riders and couriers call it about a pickup."
      />
      {isPickerOpen && (
        <AddressPicker
          kind="pickup"
          initialValue={field.value}
          onConfirm={address => {
            field.onChange(address);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
