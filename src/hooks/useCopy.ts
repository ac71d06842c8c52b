import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesProvider';
import { showToast } from '../utils/toast';

const CONFIRMATION_DURATION_MS = 2000;

/** `isCopied` stays true for a moment, so that the button can confirm in place. */
export function useCopy() {
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) {
      return;
    }
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  const copyText = (text: string) => {
    clipboard.copyText(text);
    setIsCopied(true);
    showToast('Copied');
  };

  return { copyText, isCopied };
}
