import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';

interface RowProps {
  children: ReactNode;
  gap?: keyof typeof spacing;
  /** Pushes the first and the last child to opposite ends. */
  isSpread?: boolean;
  wraps?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Row({ children, gap = 'sm', isSpread = false, wraps = false, style }: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        isSpread && styles.spread,
        wraps && styles.wrapping,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
