import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface FabProps {
  accessibilityLabel: string;
  onPress: () => void;
  icon?: LucideIcon;
}

/** Starts a write, so it is disabled while offline. */
export function Fab({ accessibilityLabel, onPress, icon: Icon = Plus }: FabProps) {
  const isOnline = useIsOnline();
  const bottom = useBottomInset() + spacing.md;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={!isOnline}
      onPress={onPress}
      pressedScale={0.9}
      style={[styles.fab, isOnline ? styles.enabled : styles.disabled, { bottom }]}
    >
      <Icon size={26} color={isOnline ? colors.textInverse : colors.textDisabled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  enabled: { backgroundColor: colors.primary, boxShadow: shadows.primary },
  disabled: { backgroundColor: colors.border, boxShadow: shadows.control },
});
