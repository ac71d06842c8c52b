import { zodResolver } from '@hookform/resolvers/zod';
import User from 'lucide-react-native/icons/user';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  codeSchema,
  memberNameSchema,
  NEW_PASSWORD_HINT,
  newPasswordSchema,
} from '../../components/auth/authSchemas';
import { BrandBackdrop } from '../../components/auth/BrandBackdrop';
import {
  AppText,
  CodeField,
  EmailField,
  FormScreen,
  PasswordField,
  TextField,
} from '../../components/shared';
import { AUTH_MESSAGES, useAcceptInvitationMutation } from '../../hooks/useAuth';
import { useSubmit } from '../../hooks/useSubmit';
import { emailSchema } from '../../utils/validation';

const invitationSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  name: memberNameSchema,
  password: newPasswordSchema,
});

const MESSAGES = {
  ...AUTH_MESSAGES,
  invalid_code: 'That code is wrong or has expired. Check it, or ask the owner to resend it.',
};

export function AcceptInvitationScreen() {
  const acceptInvitation = useAcceptInvitationMutation();
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', code: '', name: '', password: '' },
  });
  const submitForm = useSubmit(form, values => acceptInvitation.mutateAsync(values), {
    messages: MESSAGES,
  });

  return (
    <FormScreen
      backdrop={<BrandBackdrop />}
      title="Join a team"
      control={form.control}
      submitLabel="Join team"
      onSubmit={submitForm}
    >
      <AppText variant="bodyLarge" isMuted>
        Enter the code from your invitation e-mail, and choose a password.
      </AppText>
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        hint="The address that the invitation was sent to."
        onNext={() => form.setFocus('code')}
      />
      <CodeField
        control={form.control}
        name="code"
        label="Invitation code"
        onNext={() => form.setFocus('name')}
      />
      <TextField
        control={form.control}
        name="name"
        label="Your name"
        icon={User}
        autoCapitalize="words"
        autoComplete="name"
        onNext={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint={NEW_PASSWORD_HINT}
        isNew
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
