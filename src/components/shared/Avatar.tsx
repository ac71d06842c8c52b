import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones, type Tone } from '../../theme';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
  backgroundColor?: string;
}

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function Avatar({
  name,
  tone = 'accent',
  size = 40,
  backgroundColor = tones[tone].background,
}: AvatarProps) {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant={size >= 56 ? 'heading' : 'bodyStrong'}
        color={tones[tone].foreground}
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

export function IconCircle({ icon: Icon, tone = 'accent', size = 40 }: IconCircleProps) {
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      <Icon
        size={Math.round(size * 0.45)}
        color={tone === 'accent' ? colors.primary : foreground}
        strokeWidth={size > 64 ? 1.5 : 2}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
