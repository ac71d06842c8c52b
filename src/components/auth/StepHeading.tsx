import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, IconCircle } from '../shared';

interface StepHeadingProps {
  title: string;
  message: string;
  icon?: LucideIcon;
}

export function StepHeading({ title, message, icon }: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      {icon && <IconCircle icon={icon} tone="accent" size={56} />}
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
  text: { gap: spacing.xs },
});
