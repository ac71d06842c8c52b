import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TONE_ICONS: Partial<Record<Tone, LucideIcon>> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Makes the whole notice a button, ending in `actionLabel` or a chevron. */
  onPress?: () => void;
  actionLabel?: string;
}

export function Notice({ message, title, tone = 'info', icon, onPress, actionLabel }: NoticeProps) {
  const { foreground, background } = tones[tone];
  const Icon = icon ?? TONE_ICONS[tone] ?? Info;
  const style = [styles.notice, { backgroundColor: background }];
  const content = (
    <>
      <Icon size={18} color={foreground} />
      <View style={styles.text}>
        {!!title && (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText color={foreground}>{message}</AppText>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View role={tone === 'danger' ? 'alert' : undefined} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} pressedScale={0.985} style={style}>
      {content}
      {actionLabel ? (
        <AppText variant="bodyStrong" color={foreground}>
          {actionLabel}
        </AppText>
      ) : (
        <ChevronRight size={18} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.input,
  },
  text: { flex: 1 },
});
