import Move from 'lucide-react-native/icons/move';
import { StyleSheet, TextInput, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { colors, MAX_FONT_SCALE, radii, shadows, spacing } from '../../theme';
import { Button, FieldFrame, Notice } from '../shared';
import { inputBoxStyles } from '../shared/fields/FieldFrame';
import type { AddressPin } from './useAddressPin';

const MAX_ADDRESS_LENGTH = 300;

const MOVE_MESSAGE = 'Move the map until the pin is on the door.';
const INEXACT_PIN_MESSAGES = {
  street: `This is only the street. ${MOVE_MESSAGE}`,
  area: `This is only the area. ${MOVE_MESSAGE}`,
};

interface AddressPanelProps extends Pick<ViewProps, 'onLayout'> {
  pin: AddressPin;
  confirmLabel: string;
  onConfirm: () => void;
}

function PinNotice({ pin }: { pin: AddressPin }) {
  const { precision, suggestedAddress } = pin;
  if (precision === null) {
    return (
      <Notice
        icon={Move}
        message={pin.address ? MOVE_MESSAGE : 'Search, or move the map to the door.'}
      />
    );
  }
  if (precision !== 'address') {
    return <Notice tone="warning" icon={Move} message={INEXACT_PIN_MESSAGES[precision]} />;
  }
  return suggestedAddress ? (
    <Notice
      tone="neutral"
      message={`The pin is at ${suggestedAddress}.`}
      actionLabel="Use this"
      onPress={() => pin.setAddress(suggestedAddress)}
    />
  ) : null;
}

export function AddressPanel({ pin, confirmLabel, onConfirm, onLayout }: AddressPanelProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible() ? spacing.md : Math.max(insets.bottom, spacing.lg);

  return (
    <View style={[styles.panel, { paddingBottom }]} onLayout={onLayout}>
      <PinNotice pin={pin} />
      <FieldFrame label="Address, with apartment or floor">
        <View style={inputBoxStyles.box}>
          <TextInput
            aria-label="Address"
            value={pin.address}
            onChangeText={pin.setAddress}
            placeholder={pin.isLookingUp ? 'Finding the address…' : 'Street and number'}
            placeholderTextColor={colors.textMuted}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            maxLength={MAX_ADDRESS_LENGTH}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={inputBoxStyles.input}
          />
        </View>
      </FieldFrame>
      <Button
        label={confirmLabel}
        isDisabled={pin.precision !== 'address' || pin.address.trim() === ''}
        onPress={onConfirm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    marginTop: 'auto',
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
