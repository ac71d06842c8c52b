import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import Store from 'lucide-react-native/icons/store';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { businessNameSchema } from '../../components/auth/authSchemas';
import { MODE_OPTIONS } from '../../components/settings/modeOptions';
import {
  FormFallback,
  FormScreen,
  RadioListField,
  SelectField,
  TextField,
} from '../../components/shared';
import { useUpdatePartnerMutation } from '../../hooks/usePartner';
import { useRegionsQuery } from '../../hooks/useRegions';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppNavigation } from '../../navigation/hooks';
import { DeliveryMode } from '../../services/api/generated/endpoints.schemas';
import { formatTimeZone, getDeviceTimeZone } from '../../utils/timeZones';
import { showToast } from '../../utils/toast';

const TITLE = 'Business';

const businessSchema = z.object({
  name: businessNameSchema,
  timeZone: z.string(),
  defaultMode: z.enum(DeliveryMode),
});

export function BusinessFormScreen() {
  const navigation = useAppNavigation();
  const { name, timeZone, defaultMode, country } = useSession().partner;
  const regionsQuery = useRegionsQuery();
  const updatePartner = useUpdatePartnerMutation({ hasInlineError: true });
  const form = useForm({
    resolver: zodResolver(businessSchema),
    defaultValues: { name, timeZone, defaultMode },
  });
  const submitForm = useSubmit(form, async values => {
    await updatePartner.mutateAsync(values);
    showToast('Business saved');
    navigation.goBack();
  });

  if (!regionsQuery.data) {
    return <FormFallback title={TITLE} query={regionsQuery} fieldCount={3} />;
  }
  const countryTimeZones =
    regionsQuery.data.countries.find(({ code }) => code === country)?.timeZones ?? [];
  const timeZones = [...new Set([timeZone, getDeviceTimeZone(), ...countryTimeZones])];

  return (
    <FormScreen
      title={TITLE}
      control={form.control}
      submitLabel="Save business"
      onSubmit={submitForm}
    >
      <TextField
        control={form.control}
        name="name"
        label="Business name"
        hint="Customers see it on the tracking page."
        icon={Store}
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="done"
      />
      <SelectField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="Times are shown in it, and analytics counts days by it."
        icon={Clock}
        options={timeZones.map(value => ({ value, label: formatTimeZone(value) }))}
      />
      <RadioListField
        control={form.control}
        name="defaultMode"
        label="Default delivery mode"
        options={MODE_OPTIONS}
      />
    </FormScreen>
  );
}
