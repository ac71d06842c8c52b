import type { ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { colors, spacing } from '../../theme';
import { ActionFooter } from './ActionFooter';

export interface ScreenProps {
  children: ReactNode;
  /** A TopBar or a TabTitle. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, also under the status bar. */
  backdrop?: ReactNode;
}

interface ScrollScreenProps extends ScreenProps {
  onRefresh?: () => Promise<unknown>;
  gap?: keyof typeof spacing;
}

/** A screen whose content scrolls by itself, such as a QueryList or a map. */
export function Screen({ children, header, footer, backdrop }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {!!backdrop && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
      {header}
      <View style={styles.body}>{children}</View>
      {!!footer && <ActionFooter>{footer}</ActionFooter>}
    </KeyboardAvoidingView>
  );
}

export function ScrollScreen({
  children,
  onRefresh,
  gap = 'md',
  ...screenProps
}: ScrollScreenProps) {
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(onRefresh);
  const paddingBottom = spacing.xl + (screenProps.footer ? 0 : bottomInset);

  return (
    <Screen {...screenProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        contentContainerStyle={[styles.content, { gap: spacing[gap], paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
});
