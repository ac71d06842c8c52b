import { Text, type TextProps, type TextStyle } from 'react-native';

import { colors, MAX_FONT_SCALE, typography, type TextVariant } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isMuted?: boolean;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  isMuted = false,
  color = isMuted ? colors.textMuted : colors.text,
  align,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
