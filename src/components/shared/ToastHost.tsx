import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing, tones } from '../../theme';
import { AppText } from './AppText';

function ToastPill({ message }: MessageComponentProps) {
  const insets = useSafeAreaInsets();
  const isError = message.type === 'danger';
  const neutralIcon = message.type === 'success' ? CircleCheck : Info;
  const Icon = isError ? CircleAlert : neutralIcon;

  return (
    <View
      role="status"
      style={[styles.pill, isError && styles.errorPill, { marginTop: insets.top + spacing.sm }]}
    >
      <Icon size={18} color={colors.textInverse} />
      <AppText variant="bodyStrong" color={colors.textInverse} style={styles.text}>
        {message.message}
      </AppText>
    </View>
  );
}

/** Shows the messages of `showToast`. Touches pass through, so a toast never blocks the header. */
export function ToastHost() {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <FlashMessage position="top" animated={!isMotionReduced} MessageComponent={ToastPill} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: '92%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.floating,
  },
  errorPill: { backgroundColor: tones.danger.foreground },
  text: { flexShrink: 1 },
});
