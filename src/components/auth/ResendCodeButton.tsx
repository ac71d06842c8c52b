import { useState } from 'react';

import { useNow } from '../../hooks/useNow';
import { showErrorToast, showToast } from '../../utils/toast';
import { Button } from '../shared';

interface ResendCodeButtonProps {
  onResend: () => Promise<unknown>;
}

// A new code replaces the previous one, which may still be on its way.
const COOLDOWN_MS = 30_000;

export function ResendCodeButton({ onResend }: ResendCodeButtonProps) {
  const [isSending, setIsSending] = useState(false);
  const [sentAt, setSentAt] = useState(0);
  const elapsedMs = Math.max(useNow(1000) - sentAt, 0);
  const remainingSeconds = Math.ceil((COOLDOWN_MS - elapsedMs) / 1000);

  const resendCode = async () => {
    setIsSending(true);
    try {
      await onResend();
      setSentAt(Date.now());
      showToast('New code sent');
    } catch (error) {
      showErrorToast(error);
    }
    setIsSending(false);
  };

  return (
    <Button
      variant="text"
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      isDisabled={remainingSeconds > 0}
      isLoading={isSending}
      requiresNetwork
      onPress={() => void resendCode()}
    />
  );
}
