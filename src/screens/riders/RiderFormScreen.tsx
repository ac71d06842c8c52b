import { zodResolver } from '@hookform/resolvers/zod';
import User from 'lucide-react-native/icons/user';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen, PhoneField, RowGroup, SwitchField, TextField } from '../../components/shared';
import { useSaveRiderMutation } from '../../hooks/useRiders';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { formatPhone } from '../../utils/phone';
import { showToast } from '../../utils/toast';
import { createRequiredTextSchema, phoneSchema } from '../../utils/validation';

const riderSchema = z.object({
  name: createRequiredTextSchema('Enter the rider’s name.', 80),
  phone: phoneSchema,
  active: z.boolean(),
});

export function RiderFormScreen() {
  const navigation = useAppNavigation();
  const rider = useRouteParams<'RiderForm'>()?.rider;
  const saveRider = useSaveRiderMutation(rider?.id);
  const form = useForm({
    resolver: zodResolver(riderSchema),
    defaultValues: {
      name: rider?.name ?? '',
      phone: formatPhone(rider?.phone ?? ''),
      active: rider?.active ?? true,
    },
  });
  const submitForm = useSubmit(form, async values => {
    await saveRider.mutateAsync(values);
    showToast(rider ? 'Rider saved' : 'Rider added');
    navigation.goBack();
  });

  return (
    <FormScreen
      title={rider ? 'Edit rider' : 'New rider'}
      control={form.control}
      submitLabel="Save rider"
      onSubmit={submitForm}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        icon={User}
        autoCapitalize="words"
        autoComplete="off"
        onNext={() => form.setFocus('phone')}
      />
      <PhoneField control={form.control} name="phone" label="Phone" />
      <RowGroup>
        <SwitchField
          control={form.control}
          name="active"
          label="Active"
          hint="Only active riders can be given deliveries."
        />
      </RowGroup>
    </FormScreen>
  );
}
