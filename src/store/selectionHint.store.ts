import { create } from 'zustand';

import { resetOnSignOut } from './session.store';

export const useSelectionHintStore = create(() => ({ hasUsedSelection: false }));

resetOnSignOut(useSelectionHintStore);
