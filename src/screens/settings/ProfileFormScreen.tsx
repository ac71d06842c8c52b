import { zodResolver } from '@hookform/resolvers/zod';
import User from 'lucide-react-native/icons/user';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { memberNameSchema } from '../../components/auth/authSchemas';
import { DetailRow, FormScreen, RowGroup, TextField } from '../../components/shared';
import { useUpdateProfileMutation } from '../../hooks/useMembers';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppNavigation } from '../../navigation/hooks';
import { ROLE_LABELS } from '../../utils/accountLabels';
import { showToast } from '../../utils/toast';

const profileSchema = z.object({ name: memberNameSchema });

export function ProfileFormScreen() {
  const navigation = useAppNavigation();
  const { member } = useSession();
  const updateProfile = useUpdateProfileMutation();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { name: member.name },
  });
  const submitForm = useSubmit(form, async values => {
    await updateProfile.mutateAsync(values);
    showToast('Profile saved');
    navigation.goBack();
  });

  return (
    <FormScreen
      title="Profile"
      control={form.control}
      submitLabel="Save profile"
      onSubmit={submitForm}
    >
      <TextField
        control={form.control}
        name="name"
        label="Your name"
        icon={User}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <RowGroup>
        <DetailRow label="E-mail" value={member.email} />
        <DetailRow label="Role" value={ROLE_LABELS[member.role]} />
      </RowGroup>
    </FormScreen>
  );
}
