import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { IconCircle } from './Avatar';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Colors the icon. `danger` also colors the title of a pressable row. */
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Makes a pressable row one option of a single choice. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'accent',
  leading,
  trailing,
  onPress,
  isDisabled = false,
  isSelected,
  accessibilityLabel,
}: ListRowProps) {
  const enabledColor = tone === 'danger' && onPress ? tones.danger.foreground : colors.text;
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={isDisabled ? 'neutral' : tone} /> : leading}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isDisabled ? colors.textDisabled : enabledColor}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" isMuted>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <ChevronRight size={18} color={colors.textMuted} />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      pressedScale={0.985}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
});
