import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useTimeZone } from '../../hooks/useSession';
import { colors, radii, spacing } from '../../theme';
import { formatShortDateTime } from '../../utils/time';
import { AppText } from './AppText';

interface OfflineBannerProps {
  /** Epoch milliseconds at which the data on screen was loaded. */
  updatedAt?: number;
}

export function OfflineBanner({ updatedAt }: OfflineBannerProps) {
  const isOnline = useIsOnline();
  const timeZone = useTimeZone();
  if (isOnline) {
    return null;
  }
  const detail = updatedAt
    ? `last updated ${formatShortDateTime(updatedAt, timeZone)}`
    : 'check your connection';

  return (
    <View role="alert" style={styles.banner}>
      <WifiOff size={16} color={colors.textInverse} />
      <AppText color={colors.textInverse} style={styles.text}>{`Offline – ${detail}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceInverse,
  },
  text: { flex: 1 },
});
