import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../shared';

interface StepHeadingProps {
  title: string;
  message: string;
  icon?: LucideIcon;
}

export function StepHeading({ title, message, icon: Icon }: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      {Icon && (
        <View style={styles.icon}>
          <Icon size={26} color={colors.textInverse} />
        </View>
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="bodyLarge" isMuted>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.lg, paddingVertical: spacing.sm },
  icon: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.brand,
  },
  text: { gap: spacing.xs },
});
