import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { colors, spacing } from '../../theme';

/** Holds a screen's main action at the bottom, clear of the home indicator. */
export function ActionFooter({ children }: { children: ReactNode }) {
  const bottomInset = useBottomInset();
  const paddingBottom = useIsKeyboardVisible() ? spacing.md : Math.max(bottomInset, spacing.lg);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
