import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  inviteMember,
  listMembers,
  removeMember,
  resendInvitation,
  updateMember,
  updateProfile,
} from '../services/api/generated/endpoints';
import type {
  MemberInvite,
  MemberResponse,
  ProfileUpdate,
  Role,
} from '../services/api/generated/endpoints.schemas';
import { fetchAllPages } from '../services/api/pagination';
import type { ErrorMessages } from '../utils/errorMessages';
import { showToast } from '../utils/toast';
import { useSession, useSessionActions } from './useSession';

const memberKeys = { all: ['members'] as const };

export const MEMBER_MESSAGES: ErrorMessages = {
  already_member: 'This person is already on your team or invited.',
  invitation_accepted: 'This invitation has already been accepted.',
  last_owner: 'A business needs an owner. Make someone else an owner first.',
};

export function useMembersQuery() {
  return useQuery({ queryKey: memberKeys.all, queryFn: () => fetchAllPages(listMembers) });
}

function useReloadMembers() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: memberKeys.all });
}

export function useInviteMemberMutation() {
  return useMutation({
    mutationFn: (invite: MemberInvite) => inviteMember(invite),
    meta: { hasInlineError: true },
    onSuccess: useReloadMembers(),
  });
}

export function useResendInvitationMutation(member: MemberResponse) {
  return useMutation({
    mutationFn: () => resendInvitation(member.id),
    meta: { errorMessages: MEMBER_MESSAGES },
    onSuccess: () => showToast(`Invitation sent to ${member.email}`),
  });
}

export function useChangeRoleMutation(memberId: string) {
  const isOwnRole = useSession().member.id === memberId;
  const { reloadSession } = useSessionActions();
  const reloadMembers = useReloadMembers();
  return useMutation({
    mutationFn: (role: Role) => updateMember(memberId, { role }),
    meta: { hasInlineError: true },
    // An owner who steps down can no longer read the list.
    onSuccess: () => (isOwnRole ? reloadSession() : reloadMembers()),
  });
}

export function useRemoveMemberMutation(memberId: string) {
  const isLeaving = useSession().member.id === memberId;
  const { clearSession } = useSessionActions();
  const reloadMembers = useReloadMembers();
  return useMutation({
    mutationFn: () => removeMember(memberId),
    meta: { hasInlineError: true },
    onSuccess: () => (isLeaving ? clearSession() : reloadMembers()),
  });
}

export function useUpdateProfileMutation() {
  const { reloadSession } = useSessionActions();
  const reloadMembers = useReloadMembers();
  return useMutation({
    mutationFn: (profile: ProfileUpdate) => updateProfile(profile),
    meta: { hasInlineError: true },
    onSuccess: () => Promise.all([reloadSession(), reloadMembers()]),
  });
}
