import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { EmailField, FormScreen, RadioListField } from '../../components/shared';
import { ROLE_OPTIONS } from '../../components/team/roleOptions';
import { MEMBER_MESSAGES, useInviteMemberMutation } from '../../hooks/useMembers';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppNavigation } from '../../navigation/hooks';
import { Role } from '../../services/api/generated/endpoints.schemas';
import { showToast } from '../../utils/toast';
import { emailSchema } from '../../utils/validation';

const inviteSchema = z.object({ email: emailSchema, role: z.enum(Role) });

export function InviteMemberScreen() {
  const navigation = useAppNavigation();
  const invite = useInviteMemberMutation();
  const form = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { email: '', role: Role.dispatcher },
  });
  const submitForm = useSubmit(
    form,
    async values => {
      await invite.mutateAsync(values);
      showToast('Invitation sent');
      navigation.goBack();
    },
    { messages: MEMBER_MESSAGES },
  );

  return (
    <FormScreen
      title="Invite member"
      control={form.control}
      submitLabel="Send invitation"
      onSubmit={submitForm}
    >
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        hint="They get a code that works for 7 days."
        autoComplete="off"
        returnKeyType="done"
      />
      <RadioListField control={form.control} name="role" label="Role" options={ROLE_OPTIONS} />
    </FormScreen>
  );
}
