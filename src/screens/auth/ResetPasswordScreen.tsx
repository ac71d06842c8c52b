import { zodResolver } from '@hookform/resolvers/zod';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  codeSchema,
  NEW_PASSWORD_HINT,
  newPasswordSchema,
} from '../../components/auth/authSchemas';
import { AuthStep } from '../../components/auth/AuthStep';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { CodeField, PasswordField } from '../../components/shared';
import {
  AUTH_MESSAGES,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
} from '../../hooks/useAuth';
import { useSubmit } from '../../hooks/useSubmit';
import { useRouteParams } from '../../navigation/hooks';
import { showToast } from '../../utils/toast';

const resetSchema = z.object({ code: codeSchema, password: newPasswordSchema });

export function ResetPasswordScreen() {
  const { email } = useRouteParams<'ResetPassword'>();
  const resetPassword = useResetPasswordMutation();
  const requestReset = useRequestPasswordResetMutation();
  const form = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { code: '', password: '' },
  });
  const submitForm = useSubmit(
    form,
    async values => {
      await resetPassword.mutateAsync({ email, ...values });
      showToast('Password changed');
    },
    { messages: AUTH_MESSAGES },
  );

  return (
    <AuthStep
      icon={LockKeyhole}
      title="Choose a new password"
      message={`If ${email} has an account, we sent it a six-digit code. It works for 15 minutes.`}
      control={form.control}
      submitLabel="Save and sign in"
      onSubmit={submitForm}
    >
      <CodeField
        control={form.control}
        name="code"
        label="Reset code"
        autoFocus
        onNext={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        isNew
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ResendCodeButton onResend={() => requestReset.mutateAsync({ email })} />
    </AuthStep>
  );
}
