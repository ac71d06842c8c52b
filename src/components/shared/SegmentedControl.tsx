import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing, tones } from '../../theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './option.types';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> extends ChoiceProps<Value> {
  accessibilityLabel: string;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  isDisabled = false,
}: SegmentedControlProps<Value>) {
  const selectedColor = isDisabled ? colors.textMuted : colors.link;
  const unselectedColor = isDisabled ? colors.textDisabled : tones.neutral.foreground;

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="bodyStrong"
              align="center"
              color={isSelected ? selectedColor : unselectedColor}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: tones.neutral.background,
  },
  // A segment starts from its label's width, so that a long label keeps its padding at 320 points.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input - spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.control },
});
