import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { Keyboard, StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { FieldFrame, inputBoxStyles } from './FieldFrame';

export interface PickerBoxProps {
  label: string;
  valueText: string | undefined;
  onPress: () => void;
  placeholder?: string;
  icon?: LucideIcon;
  hint?: string;
  errorMessage?: string;
  isDisabled?: boolean;
  onClear?: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerBox({
  label,
  valueText,
  onPress,
  placeholder = 'Choose',
  icon: Icon,
  hint,
  errorMessage,
  isDisabled = false,
  onClear,
}: PickerBoxProps) {
  const isClearable = !!onClear && !!valueText;
  const openPicker = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          inputBoxStyles.box,
          !!errorMessage && inputBoxStyles.invalid,
          isDisabled && inputBoxStyles.disabled,
        ]}
      >
        <Touchable
          aria-label={`${label}: ${valueText ?? placeholder}`}
          disabled={isDisabled}
          onPress={openPicker}
          pressedScale={0.99}
          style={styles.target}
        >
          {Icon && <Icon size={18} color={colors.brand} />}
          <AppText variant="bodyLarge" isMuted={!valueText} numberOfLines={1} style={styles.value}>
            {valueText ?? placeholder}
          </AppText>
          {!isClearable && <ChevronDown size={18} color={colors.textMuted} />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon={X}
            accessibilityLabel={`Clear ${label.toLowerCase()}`}
            variant="plain"
            color={colors.textMuted}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control - 2,
    paddingRight: 10,
  },
  value: { flex: 1 },
});
