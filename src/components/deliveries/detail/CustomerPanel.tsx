import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';

import type { DeliveryResponse } from '../../../services/api/generated/endpoints.schemas';
import { isActiveDelivery } from '../../../services/query/deliveryFeed';
import { colors, radii, spacing, tones } from '../../../theme';
import { callPhone } from '../../../utils/links';
import { formatMoney, isPositiveAmount } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import { AppText, Avatar, IconButton, Row } from '../../shared';

export function CustomerPanel({ delivery }: { delivery: DeliveryResponse }) {
  const { customerName, customerPhone, codAmount, currency } = delivery;
  const reminder = joinParts(
    isPositiveAmount(codAmount) && `Collect ${formatMoney(codAmount, currency)}`,
    delivery.requiresPin && 'Ask for the PIN',
  );

  return (
    <Row gap="md" style={styles.panel}>
      <Avatar name={customerName} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{customerName}</AppText>
        <AppText variant="caption" isMuted selectable>
          {delivery.dropAddress}
        </AppText>
        {isActiveDelivery(delivery) && !!reminder && (
          <AppText variant="captionStrong" color={tones.warning.foreground}>
            {reminder}
          </AppText>
        )}
      </View>
      <IconButton
        icon={Phone}
        accessibilityLabel={`Call ${customerName}`}
        color={colors.link}
        onPress={() => callPhone(customerPhone)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.background },
  text: { flex: 1, gap: 2 },
});
