import Send from 'lucide-react-native/icons/send';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useForm } from 'react-hook-form';

import {
  MEMBER_MESSAGES,
  useChangeRoleMutation,
  useRemoveMemberMutation,
  useResendInvitationMutation,
} from '../../hooks/useMembers';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import type { MemberResponse } from '../../services/api/generated/endpoints.schemas';
import { ROLE_LABELS } from '../../utils/accountLabels';
import { showToast } from '../../utils/toast';
import { ConfirmSheet, MenuSheet, RadioListField, type MenuItem } from '../shared';
import { ROLE_OPTIONS } from './roleOptions';

export type MemberSheetKind = 'menu' | 'role' | 'remove';

interface MemberSheetProps {
  member: MemberResponse;
  onClose: () => void;
}

interface MemberMenuSheetProps extends MemberSheetProps {
  onOpenSheet: (kind: MemberSheetKind) => void;
}

function useRemovalWording(member: MemberResponse) {
  const { member: self, partner } = useSession();
  if (member.id === self.id) {
    return {
      action: 'Leave team',
      title: `Leave ${partner.name}?`,
      message: 'You’ll be signed out, and need a new invitation to come back.',
      result: 'You left the team',
    };
  }
  if (member.status === 'invited') {
    return {
      action: 'Withdraw invitation',
      title: 'Withdraw the invitation?',
      message: `The code that was sent to ${member.email} stops working.`,
      result: 'Invitation withdrawn',
    };
  }
  return {
    action: 'Remove from team',
    title: `Remove ${member.name || member.email}?`,
    message: 'They lose access at once. What they did stays in the audit log.',
    result: 'Member removed',
  };
}

export function MemberMenuSheet({ member, onOpenSheet, onClose }: MemberMenuSheetProps) {
  const resend = useResendInvitationMutation(member);
  const items: MenuItem[] = [
    {
      title: 'Change role',
      subtitle: ROLE_LABELS[member.role],
      icon: UserCog,
      requiresNetwork: true,
      onPress: () => onOpenSheet('role'),
    },
    {
      title: useRemovalWording(member).action,
      icon: UserMinus,
      tone: 'danger',
      requiresNetwork: true,
      onPress: () => onOpenSheet('remove'),
    },
  ];
  if (member.status === 'invited') {
    items.unshift({
      title: 'Resend invitation',
      subtitle: 'With a new code that works for 7 days',
      icon: Send,
      requiresNetwork: true,
      onPress: () => resend.mutate(),
    });
  }
  return (
    <MenuSheet
      title={member.name || member.email}
      message={member.name && member.email}
      items={items}
      onClose={onClose}
    />
  );
}

export function ChangeRoleSheet({ member, onClose }: MemberSheetProps) {
  const navigation = useAppNavigation();
  const isSelf = useSession().member.id === member.id;
  const roleChange = useChangeRoleMutation(member.id);
  const form = useForm({ defaultValues: { role: member.role } });
  const reportChange = () => {
    showToast('Role changed');
    onClose();
    if (isSelf) {
      navigation.goBack();
    }
  };

  return (
    <ConfirmSheet
      title={member.name || member.email}
      message={
        isSelf ? 'Only another owner can make you an owner again.' : 'The new role applies at once.'
      }
      confirmLabel="Save role"
      isConfirmDisabled={!form.formState.isDirty}
      isLoading={roleChange.isPending}
      error={roleChange.error}
      errorMessages={MEMBER_MESSAGES}
      onConfirm={() => roleChange.mutate(form.getValues('role'), { onSuccess: reportChange })}
      onClose={onClose}
    >
      <RadioListField control={form.control} name="role" label="Role" options={ROLE_OPTIONS} />
    </ConfirmSheet>
  );
}

export function RemoveMemberSheet({ member, onClose }: MemberSheetProps) {
  const removal = useRemoveMemberMutation(member.id);
  const wording = useRemovalWording(member);
  const reportRemoval = () => {
    showToast(wording.result);
    onClose();
  };

  return (
    <ConfirmSheet
      icon={UserMinus}
      title={wording.title}
      message={wording.message}
      confirmLabel={wording.action}
      isDestructive
      isLoading={removal.isPending}
      error={removal.error}
      errorMessages={MEMBER_MESSAGES}
      onConfirm={() => removal.mutate(undefined, { onSuccess: reportRemoval })}
      onClose={onClose}
    />
  );
}
