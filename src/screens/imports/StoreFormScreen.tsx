import { zodResolver } from '@hookform/resolvers/zod';
import Bike from 'lucide-react-native/icons/bike';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { PickupGate, type PickupChoices } from '../../components/imports/PickupGate';
import { MODE_OPTIONS } from '../../components/settings/modeOptions';
import { FormScreen, ListRow, RowGroup, SelectField, TextField } from '../../components/shared';
import { PLATFORMS } from '../../components/stores/storeAppearance';
import { useSession } from '../../hooks/useSession';
import { useCreateStoreMutation, useUpdateStoreMutation } from '../../hooks/useStoreConnections';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { DeliveryMode } from '../../services/api/generated/endpoints.schemas';
import { showToast } from '../../utils/toast';
import { createRequiredTextSchema } from '../../utils/validation';

const storeSchema = z.object({
  name: createRequiredTextSchema('Name this shop.', 60),
  locationId: z.string().min(1, 'Choose a pickup location.'),
  mode: z.enum(DeliveryMode),
});

interface StoreFormProps {
  title: string;
  pickups: PickupChoices;
}

function StoreForm({ title, pickups }: StoreFormProps) {
  const navigation = useAppNavigation();
  const { partner } = useSession();
  const { platform, connection } = useRouteParams<'StoreForm'>();
  const { icon, tone, label } = PLATFORMS[platform];
  const createMutation = useCreateStoreMutation();
  const updateMutation = useUpdateStoreMutation();
  const currentPickup = pickups.options.find(option => option.value === connection?.locationId);
  const form = useForm({
    resolver: zodResolver(storeSchema),
    defaultValues: {
      name: connection?.name ?? `${label} shop`,
      locationId: connection ? (currentPickup?.value ?? '') : pickups.defaultId,
      mode: connection?.mode ?? partner.defaultMode,
    },
  });

  const submitForm = useSubmit(form, async values => {
    if (connection) {
      await updateMutation.mutateAsync({ id: connection.id, ...values });
      showToast('Shop saved');
      navigation.goBack();
    } else {
      const { id, secret } = await createMutation.mutateAsync({ platform, ...values });
      navigation.replace('Store', { connectionId: id, secret: secret ?? undefined });
    }
  });

  return (
    <FormScreen
      title={title}
      control={form.control}
      submitLabel={connection ? 'Save changes' : 'Continue'}
      onSubmit={submitForm}
    >
      {!connection && (
        <RowGroup>
          <ListRow
            icon={icon}
            tone={tone}
            title="Orders arrive by themselves"
            subtitle={`Three steps in your ${label} settings, with nothing to install.`}
          />
        </RowGroup>
      )}
      <TextField
        control={form.control}
        name="name"
        label="Shop name"
        icon={Tag}
        autoCapitalize="words"
        hint="Shown on the timeline of its deliveries."
      />
      <SelectField
        control={form.control}
        name="locationId"
        label="Pickup"
        icon={Store}
        options={pickups.options}
      />
      <SelectField
        control={form.control}
        name="mode"
        label="Who delivers"
        icon={Bike}
        options={MODE_OPTIONS}
      />
    </FormScreen>
  );
}

export function StoreFormScreen() {
  const { platform, connection } = useRouteParams<'StoreForm'>();
  const title = connection ? 'Edit shop' : `Connect ${PLATFORMS[platform].label}`;
  return (
    <PickupGate title={title}>
      {pickups => <StoreForm title={title} pickups={pickups} />}
    </PickupGate>
  );
}
