import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { formatWithMask } from 'react-native-mask-input';

import { useSession } from '../../../hooks/useSession';
import { colors, spacing, typography } from '../../../theme';
import { getCurrencySymbol } from '../../../utils/money';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

// Grouping differs by country, so the mask limits the characters and leaves the layout as typed.
const PHONE_MASK = Array<RegExp>(32).fill(/[\d+ ().-]/);

export function EmailField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return (
    <TextField
      icon={Mail}
      placeholder="name@example.com"
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...props
}: TextFieldProps<Values, Output> & { isNew?: boolean }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon={Lock}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          accessibilityLabel={isRevealed ? 'Hide characters' : 'Show characters'}
          variant="plain"
          color={colors.textMuted}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return (
    <TextField
      icon={Phone}
      keyboardType="phone-pad"
      autoComplete="off"
      transformText={text => formatWithMask({ text, mask: PHONE_MASK }).masked}
      {...props}
    />
  );
}

export function MoneyField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { partner } = useSession();
  return (
    <TextField
      leading={
        <AppText variant="subheading" color={colors.link}>
          {getCurrencySymbol(partner.currency).trim()}
        </AppText>
      }
      placeholder="0.00"
      keyboardType="decimal-pad"
      autoComplete="off"
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>({
  digitCount = 6,
  ...props
}: TextFieldProps<Values, Output> & { digitCount?: number }) {
  return (
    <TextField
      placeholder={'–'.repeat(digitCount)}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      transformText={text => text.replace(/\D/g, '').slice(0, digitCount)}
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typography.title.fontSize,
    fontWeight: '700',
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
});
