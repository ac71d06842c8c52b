import { zodResolver } from '@hookform/resolvers/zod';
import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { AUTH_MESSAGES, useSignUpMutation } from '../../hooks/useAuth';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppNavigation } from '../../navigation/hooks';
import { BusinessType, type RegionList } from '../../services/api/generated/endpoints.schemas';
import { BUSINESS_TYPE_LABELS } from '../../utils/accountLabels';
import { createOptions } from '../../utils/deliveryLabels';
import { getDeviceTimeZone } from '../../utils/timeZones';
import { emailSchema } from '../../utils/validation';
import { EmailField, FormScreen, PasswordField, SelectField, TextField } from '../shared';
import { businessNameSchema, NEW_PASSWORD_HINT, newPasswordSchema } from './authSchemas';
import { BrandBackdrop } from './BrandBackdrop';

interface SignUpFormProps {
  regions: RegionList;
}

export const SIGN_UP_TITLE = 'Create a business account';

const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  businessName: businessNameSchema,
  businessType: z.enum(BusinessType, 'Choose a business type.'),
  country: z.string().min(1, 'Choose a country.'),
  currency: z.string().min(1, 'Choose a currency.'),
});

export function SignUpForm({ regions: { countries, currencies } }: SignUpFormProps) {
  const navigation = useAppNavigation();
  const signUp = useSignUpMutation();
  const timeZone = getDeviceTimeZone();
  const deviceCountry = countries.find(country => country.timeZones.includes(timeZone));
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: {
      email: '',
      password: '',
      businessName: '',
      businessType: undefined,
      country: deviceCountry?.code ?? '',
      currency: deviceCountry?.currency ?? '',
    },
  });
  const { control, setValue } = form;

  const countryCode = useWatch({ control, name: 'country' });
  const countryCurrency = countries.find(country => country.code === countryCode)?.currency;
  useEffect(() => {
    if (countryCurrency) {
      setValue('currency', countryCurrency, { shouldValidate: true });
    }
  }, [countryCurrency, setValue]);

  const submitForm = useSubmit(
    form,
    async values => {
      const { signupId } = await signUp.mutateAsync({ ...values, timeZone });
      navigation.navigate('VerifyEmail', { email: values.email, signupId });
    },
    { messages: AUTH_MESSAGES },
  );

  return (
    <FormScreen
      backdrop={<BrandBackdrop />}
      title={SIGN_UP_TITLE}
      control={control}
      submitLabel="Create account"
      onSubmit={submitForm}
    >
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        onNext={() => form.setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        hint={NEW_PASSWORD_HINT}
        isNew
        onNext={() => form.setFocus('businessName')}
      />
      <TextField
        control={control}
        name="businessName"
        label="Business name"
        icon={Store}
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="done"
      />
      <SelectField
        control={control}
        name="businessType"
        label="Business type"
        icon={Tag}
        options={createOptions(BUSINESS_TYPE_LABELS)}
      />
      <SelectField
        control={control}
        name="country"
        label="Country"
        icon={Globe}
        options={countries.map(({ code, name }) => ({ value: code, label: name }))}
      />
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        hint="For cash, fees and invoices. It can’t be changed later."
        icon={Coins}
        options={currencies.map(({ code, name }) => ({ value: code, label: `${name} (${code})` }))}
      />
    </FormScreen>
  );
}
