import { StyleSheet, View } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { colors, radii, spacing } from '../../theme';
import { formatMoney, isPositiveAmount } from '../../utils/money';
import { AppText } from '../shared';
import { ShortfallLabel } from './ShortfallLabel';

interface CashFiguresProps {
  amounts: { expected: string; collected: string; remitted: string; shortfall: string };
}

const FIGURE_LABELS = [
  ['expected', 'Expected'],
  ['collected', 'Collected'],
  ['remitted', 'Handed in'],
] as const;

export function CashFigures({ amounts }: CashFiguresProps) {
  const { partner } = useSession();
  return (
    <View style={styles.figures}>
      {FIGURE_LABELS.map(([name, label]) => (
        <View key={name} style={styles.figure}>
          <AppText variant="caption" isMuted>
            {label}
          </AppText>
          <AppText variant="bodyStrong">{formatMoney(amounts[name], partner.currency)}</AppText>
        </View>
      ))}
      {isPositiveAmount(amounts.shortfall) && (
        <View style={styles.shortfall}>
          <ShortfallLabel amount={amounts.shortfall} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  shortfall: {
    width: '100%',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  figure: { flexGrow: 1, gap: 2 },
});
