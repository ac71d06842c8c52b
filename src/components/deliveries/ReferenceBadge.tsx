import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { formatReference } from '../../utils/deliveryLabels';
import { AppText } from '../shared';

export function ReferenceBadge({ reference }: { reference: string }) {
  return (
    <View style={styles.badge}>
      <AppText variant="captionStrong" color={colors.link} numberOfLines={1}>
        {formatReference(reference)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: 26,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
  },
});
