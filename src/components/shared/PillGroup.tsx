import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../../theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './option.types';
import { Touchable } from './Touchable';

interface PillGroupProps<Value extends string> extends ChoiceProps<Value> {
  accessibilityLabel: string;
  /** Wraps onto several lines. By default the pills scroll sideways past the screen's padding. */
  wraps?: boolean;
}

export function PillGroup<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  wraps = false,
}: PillGroupProps<Value>) {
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
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? colors.textInverse : tones.neutral.foreground}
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
  selectedPill: { backgroundColor: colors.primary },
});
