import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, MAX_FONT_SCALE } from '../../../theme';
import type { FieldProps } from './field.types';
import { FieldFrame, inputBoxStyles } from './FieldFrame';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Omit<TextInputProps, 'value' | 'onChangeText' | 'onBlur' | 'onFocus'> {
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Applied to the typed text before the form stores it. */
  transformText?: (text: string) => string;
  /** Labels the return key "next" and keeps the keyboard open. Call `form.setFocus` in it. */
  onNext?: () => void;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  icon: Icon,
  leading,
  trailing,
  transformText,
  onNext,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const nextKeyProps: TextInputProps | undefined = onNext && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: onNext,
  };

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View
        style={[
          inputBoxStyles.box,
          isFocused && inputBoxStyles.focused,
          fieldState.invalid && inputBoxStyles.invalid,
          inputProps.editable === false && inputBoxStyles.disabled,
        ]}
      >
        {Icon ? <Icon size={18} color={colors.brand} /> : leading}
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value ?? ''}
          onChangeText={text => field.onChange(transformText ? transformText(text) : text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          style={[inputBoxStyles.input, inputProps.multiline && styles.multilineInput, style]}
          {...nextKeyProps}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multilineInput: { minHeight: 88, paddingVertical: 14, textAlignVertical: 'top' },
});
