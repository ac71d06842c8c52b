import { useMutation } from '@tanstack/react-query';

import {
  acceptInvitation,
  changePassword,
  logIn,
  requestPasswordReset,
  resendVerification,
  resetPassword,
  signUp,
  verifyEmail,
} from '../services/api/generated/endpoints';
import type { ChangePasswordRequest, TokenPair } from '../services/api/generated/endpoints.schemas';
import type { ErrorMessages } from '../utils/errorMessages';
import { useSessionActions } from './useSession';

export const AUTH_MESSAGES: ErrorMessages = {
  invalid_credentials: 'That e-mail and password don’t match.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  email_in_use: 'This e-mail already signs in to a business. Sign in, or use another address.',
  wrong_password: 'That isn’t your current password.',
};

function useCredentialMutation<Request, Result>(send: (request: Request) => Promise<Result>) {
  return useMutation({
    mutationFn: (request: Request) => send(request),
    meta: { hasInlineError: true },
  });
}

function useSessionStartMutation<Request>(fetchTokens: (request: Request) => Promise<TokenPair>) {
  const { startSession } = useSessionActions();
  return useCredentialMutation(async (request: Request) =>
    startSession(await fetchTokens(request)),
  );
}

export const useSignUpMutation = () => useCredentialMutation(signUp);
export const useResendVerificationMutation = () => useCredentialMutation(resendVerification);
export const useRequestPasswordResetMutation = () => useCredentialMutation(requestPasswordReset);
export const useSignInMutation = () => useSessionStartMutation(logIn);
export const useVerifyEmailMutation = () => useSessionStartMutation(verifyEmail);
export const useResetPasswordMutation = () => useSessionStartMutation(resetPassword);
export const useAcceptInvitationMutation = () => useSessionStartMutation(acceptInvitation);

export function useChangePasswordMutation() {
  const { replaceTokens } = useSessionActions();
  return useCredentialMutation(async (request: ChangePasswordRequest) =>
    replaceTokens(await changePassword(request)),
  );
}
