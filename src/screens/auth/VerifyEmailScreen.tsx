import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { codeSchema } from '../../components/auth/authSchemas';
import { AuthStep } from '../../components/auth/AuthStep';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { CodeField } from '../../components/shared';
import {
  AUTH_MESSAGES,
  useResendVerificationMutation,
  useVerifyEmailMutation,
} from '../../hooks/useAuth';
import { useSubmit } from '../../hooks/useSubmit';
import { useRouteParams } from '../../navigation/hooks';

const verificationSchema = z.object({ code: codeSchema });

export function VerifyEmailScreen() {
  const { email, signupId } = useRouteParams<'VerifyEmail'>();
  const verify = useVerifyEmailMutation();
  const resend = useResendVerificationMutation();
  const form = useForm({ resolver: zodResolver(verificationSchema), defaultValues: { code: '' } });
  const submitForm = useSubmit(form, ({ code }) => verify.mutateAsync({ email, signupId, code }), {
    messages: AUTH_MESSAGES,
  });

  return (
    <AuthStep
      icon={MailCheck}
      title="Check your e-mail"
      message={`Enter the six-digit code that we sent to ${email}. It works for 15 minutes.`}
      control={form.control}
      submitLabel="Verify e-mail"
      onSubmit={submitForm}
    >
      <CodeField
        control={form.control}
        name="code"
        label="Verification code"
        hint="If this address already has an account, the e-mail says so instead."
        autoFocus
        onSubmitEditing={submitForm}
      />
      <ResendCodeButton onResend={() => resend.mutateAsync({ email, signupId })} />
    </AuthStep>
  );
}
