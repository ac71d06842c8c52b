import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  NEW_PASSWORD_HINT,
  newPasswordSchema,
  passwordSchema,
} from '../../components/auth/authSchemas';
import { FormScreen, Notice, PasswordField } from '../../components/shared';
import { AUTH_MESSAGES, useChangePasswordMutation } from '../../hooks/useAuth';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppNavigation } from '../../navigation/hooks';
import { showToast } from '../../utils/toast';

const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen() {
  const navigation = useAppNavigation();
  const changePassword = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submitForm = useSubmit(
    form,
    async values => {
      await changePassword.mutateAsync(values);
      showToast('Password changed');
      navigation.goBack();
    },
    { messages: AUTH_MESSAGES },
  );

  return (
    <FormScreen
      title="Change password"
      control={form.control}
      submitLabel="Save password"
      onSubmit={submitForm}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        onNext={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={NEW_PASSWORD_HINT}
        isNew
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Notice message="Your other phones will be signed out within 15 minutes." />
    </FormScreen>
  );
}
