import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: colors.textInverse, background: colors.primary },
  secondary: tones.accent,
  neutral: tones.neutral,
  danger: { foreground: colors.textInverse, background: tones.danger.foreground },
  dangerSecondary: tones.danger,
  text: { foreground: colors.link, background: colors.transparent },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline. Set it on every button that writes. */
  requiresNetwork?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  requiresNetwork = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresNetwork && !isOnline);
  const { foreground, background } = VARIANT_COLORS[variant];
  const color = isUnavailable ? colors.textDisabled : foreground;
  const backgroundColor = isUnavailable && variant !== 'text' ? colors.divider : background;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={onPress}
      pressedScale={0.97}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={color} />}
      {!isLoading && Icon && <Icon size={size === 'large' ? 20 : 16} color={color} />}
      <AppText
        variant={size === 'large' ? 'subheading' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
  large: { minHeight: sizes.control },
  small: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
