import { create } from 'zustand';

import { resetOnSignOut } from './session.store';

/** The pickup of the last created delivery, with which the next form starts. */
export const useLastPickupStore = create<{ locationId: string | null }>(() => ({
  locationId: null,
}));

resetOnSignOut(useLastPickupStore);
