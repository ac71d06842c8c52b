import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './option.types';
import { Touchable } from './Touchable';

interface PillGroupProps<Value extends string> extends ChoiceProps<Value> {
  accessibilityLabel: string;
  /** Wraps onto several lines. By default the pills scroll sideways past the screen's padding. */
  wraps?: boolean;
  /** Smaller, outlined pills for a second level of filtering. */
  isCompact?: boolean;
}

export function PillGroup<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  wraps = false,
  isCompact = false,
}: PillGroupProps<Value>) {
  const isNarrow = useIsNarrowWindow();
  const selectedStyle = isCompact ? styles.selectedCompactPill : styles.selectedPill;
  const selectedColor = isCompact ? colors.link : colors.textInverse;
  const pills = (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.group, wraps && styles.wrapping]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.pill,
                isNarrow && styles.narrowPill,
                isCompact && styles.compactPill,
                isSelected && selectedStyle,
              ]}
            >
              <AppText
                variant={isCompact ? 'captionStrong' : 'bodyStrong'}
                color={isSelected ? selectedColor : tones.neutral.foreground}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );

  if (wraps) {
    return pills;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {pills}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: tones.neutral.background,
  },
  narrowPill: { paddingHorizontal: 10 },
  compactPill: {
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCompactPill: { borderColor: colors.brand, backgroundColor: tones.accent.background },
  selectedPill: { backgroundColor: colors.primary },
});
