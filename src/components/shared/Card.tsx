import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps) {
  if (!onPress) {
    return <View style={[styles.card, style]}>{children}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      pressedScale={0.985}
      style={[styles.card, style]}
    >
      {children}
    </Touchable>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.rowGroup}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
  rowGroup: { gap: 0, paddingVertical: spacing.xs },
});
