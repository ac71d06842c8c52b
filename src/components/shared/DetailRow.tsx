import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: ReactNode;
  valueColor?: string;
}

export function DetailRow({ label, value, valueColor }: DetailRowProps) {
  return (
    <View style={styles.row}>
      <AppText isMuted style={styles.label}>
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText
          selectable
          variant="bodyStrong"
          color={valueColor}
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
