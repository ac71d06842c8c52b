import { create } from 'zustand';

/** A tab screen hides the bar while it shows its own actions in that place. */
export const useTabBarStore = create(() => ({ isHidden: false }));
