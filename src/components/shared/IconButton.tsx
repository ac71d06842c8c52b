import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

export interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'raised' | 'onPrimary' | 'plain';
  color?: string;
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  requiresNetwork?: boolean;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'raised',
  color = variant === 'onPrimary' ? colors.textInverse : colors.text,
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
  requiresNetwork = false,
}: IconButtonProps) {
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresNetwork && !isOnline);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={onPress}
      pressedScale={0.9}
      style={[styles.button, styles[variant]]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size="small" color={color} />
      ) : (
        <Icon size={20} color={isUnavailable ? colors.textDisabled : color} />
      )}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="tabLabel" color={colors.textInverse} maxFontSizeMultiplier={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.control },
  onPrimary: { backgroundColor: colors.surfaceOnPrimary },
  plain: {},
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceInverse,
  },
});
