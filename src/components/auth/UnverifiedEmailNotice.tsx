import { useResendVerificationMutation } from '../../hooks/useAuth';
import { useAppNavigation } from '../../navigation/hooks';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button, Notice } from '../shared';

interface UnverifiedEmailNoticeProps {
  email: string;
  signupId: string;
}

export function UnverifiedEmailNotice({ email, signupId }: UnverifiedEmailNoticeProps) {
  const navigation = useAppNavigation();
  const resend = useResendVerificationMutation();
  const openCodeEntry = () => navigation.navigate('VerifyEmail', { email, signupId });

  return (
    <>
      <Notice
        tone="warning"
        title="Your e-mail isn’t verified yet"
        message="Enter the code that we sent you, or get a new one."
        actionLabel="Enter code"
        onPress={openCodeEntry}
      />
      {resend.error && <Notice tone="danger" message={getErrorMessage(resend.error)} />}
      <Button
        variant="secondary"
        label="Resend code"
        isLoading={resend.isPending}
        requiresNetwork
        onPress={() => resend.mutate({ email, signupId }, { onSuccess: openCodeEntry })}
      />
    </>
  );
}
