import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones, typography } from '../../../theme';
import { AppText } from '../AppText';

interface FieldFrameProps {
  label: string;
  children: ReactNode;
  hint?: string;
  errorMessage?: string;
}

export function FieldErrorText({ message }: { message: string }) {
  return (
    <View role="alert" style={styles.error}>
      <CircleAlert size={14} color={tones.danger.foreground} />
      <AppText variant="caption" color={tones.danger.foreground} style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, children, hint, errorMessage }: FieldFrameProps) {
  return (
    <View style={styles.frame}>
      <AppText variant="captionStrong" isMuted style={styles.caption}>
        {label}
      </AppText>
      {children}
      {!!errorMessage && <FieldErrorText message={errorMessage} />}
      {!errorMessage && !!hint && (
        <AppText variant="caption" isMuted style={styles.caption}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

export const inputBoxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingVertical: 0,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 3px ${tones.accent.background}` },
  invalid: { borderColor: tones.danger.foreground },
  disabled: { backgroundColor: colors.divider },
});

const styles = StyleSheet.create({
  frame: { gap: 6 },
  caption: { paddingHorizontal: spacing.xs },
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  errorText: { flex: 1 },
});
