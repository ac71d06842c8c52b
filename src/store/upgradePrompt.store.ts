import { create } from 'zustand';

import type { ApiError } from '../services/api/apiError';
import { resetOnSignOut } from './session.store';

interface UpgradePromptState {
  /** The 402 that opened the prompt, or null while it is closed. */
  limitError: ApiError | null;
  openPrompt: (limitError: ApiError) => void;
  closePrompt: () => void;
}

export const useUpgradePromptStore = create<UpgradePromptState>(set => ({
  limitError: null,
  openPrompt: limitError => set({ limitError }),
  closePrompt: () => set({ limitError: null }),
}));

resetOnSignOut(useUpgradePromptStore);
