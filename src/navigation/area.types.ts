import type { ComponentType } from 'react';

/** What one area of the app adds to the navigator. */
export interface NavigationArea<ParamList> {
  /** Stack screens by route name. A screen reads its params with `useRouteParams`. */
  screens: { [Name in keyof ParamList]: ComponentType };
  /** The screen of the area's tab. */
  tabScreen?: ComponentType;
  /** Mounted above the screens for as long as a member is signed in. */
  overlay?: ComponentType;
}
