import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/** The distance from the bottom of the window to the bottom of the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The height at the bottom of the screen that the home indicator and the tab bar cover. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTab ? tabBarOffset + sizes.tabBar : insets.bottom;
}
