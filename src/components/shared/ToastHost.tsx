import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { registerToastHost, useToastHostsStore } from '../../store/toastHosts.store';
import { colors, radii, shadows, spacing, tones } from '../../theme';
import { resumeToast } from '../../utils/toast';
import { AppText } from './AppText';

function ToastPill({ message }: MessageComponentProps) {
  const insets = useSafeAreaInsets();
  const isError = message.type === 'danger';
  const neutralIcon = message.type === 'success' ? CircleCheck : Info;
  const Icon = isError ? CircleAlert : neutralIcon;

  // FlashMessage starts its `autoHide` timer after the animation, even if it has unmounted by then.
  useEffect(() => {
    const timer = setTimeout(hideMessage, message.duration);
    return () => clearTimeout(timer);
  }, [message]);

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

/** Touches pass through, so a toast never blocks the header. */
function ToastLayer() {
  const isMotionReduced = useReducedMotion();
  useEffect(resumeToast, []);
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <FlashMessage
        position="top"
        autoHide={false}
        animated={!isMotionReduced}
        MessageComponent={ToastPill}
      />
    </View>
  );
}

/**
 * Shows the messages of `showToast`. A native modal covers the app's host, so each sheet mounts
 * its own, and only the host that was mounted last renders.
 */
export function ToastHost() {
  const hostId = useId();
  const isTopmost = useToastHostsStore(state => state.hostIds.at(-1) === hostId);
  useEffect(() => registerToastHost(hostId), [hostId]);
  return isTopmost ? <ToastLayer /> : null;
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
