import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { colors, radii, spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { IconCircle } from './Avatar';
import { ToastHost } from './ToastHost';

const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  title: string;
  onClose: () => void;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  children?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** False ignores the backdrop, the drag and Android's back button. */
  isDismissible?: boolean;
}

/**
 * Mount it to open it, and unmount it in `onClose`. It closes without an animation because iOS
 * refuses to present a modal while another is leaving, and one sheet often leads to the next.
 */
export function Sheet({
  title,
  onClose,
  message,
  icon,
  tone,
  children,
  footer,
  isDismissible = true,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const paddingBottom = useIsKeyboardVisible() ? spacing.md : Math.max(insets.bottom, spacing.lg);
  const offset = useSharedValue(windowHeight);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.value }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.value / windowHeight }));

  useEffect(() => {
    // KeyboardAvoidingView does not notice a keyboard that was open before it mounted.
    Keyboard.dismiss();
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dismissSheet = () => {
    if (isDismissible) {
      onClose();
    }
  };

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(isDismissible)
    .onUpdate(event => offset.set(Math.max(event.translationY, 0)))
    .onEnd(event => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismissSheet}
    >
      <GestureHandlerRootView style={styles.root}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
        <KeyboardAvoidingView behavior="padding" style={styles.root}>
          <Pressable
            role="button"
            aria-label="Close"
            disabled={!isDismissible}
            onPress={dismissSheet}
            style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
          />
          <Animated.View
            onAccessibilityEscape={dismissSheet}
            style={[styles.panel, { paddingBottom }, panelStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {icon && (
                  <View style={styles.icon}>
                    <IconCircle icon={icon} tone={tone} size={56} />
                  </View>
                )}
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
                {!!message && <AppText isMuted>{message}</AppText>}
              </View>
            </GestureDetector>
            {!!children && (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scroller}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {!!footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  icon: { marginBottom: spacing.md },
  scroller: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
