import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AuthStep } from '../../components/auth/AuthStep';
import { EmailField } from '../../components/shared';
import { useRequestPasswordResetMutation } from '../../hooks/useAuth';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { emailSchema } from '../../utils/validation';

const resetRequestSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen() {
  const navigation = useAppNavigation();
  const { email } = useRouteParams<'ForgotPassword'>();
  const requestReset = useRequestPasswordResetMutation();
  const form = useForm({ resolver: zodResolver(resetRequestSchema), defaultValues: { email } });
  const submitForm = useSubmit(form, async values => {
    await requestReset.mutateAsync(values);
    navigation.navigate('ResetPassword', values);
  });

  return (
    <AuthStep
      icon={KeyRound}
      title="Forgot your password?"
      message="We’ll e-mail you a code to choose a new one."
      control={form.control}
      submitLabel="Send code"
      onSubmit={submitForm}
    >
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </AuthStep>
  );
}
