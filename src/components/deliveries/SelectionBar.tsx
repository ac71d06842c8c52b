import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DeliveryResponse } from '../../services/api/generated/endpoints.schemas';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppText, Button, IconButton, Row } from '../shared';
import type { OfferedAction } from './deliveryAppearance';

const BULK_ACTIONS = [
  { action: 'hand_off', label: 'Hand over' },
  { action: 'assign', label: 'Assign' },
  { action: 'send_out', label: 'Send out' },
] as const;

interface SelectionBarProps {
  deliveries: DeliveryResponse[];
  isSendingOut: boolean;
  onAction: (action: OfferedAction, deliveries: DeliveryResponse[]) => void;
  onClear: () => void;
}

/** Offers each bulk action that at least one selected delivery allows. */
export function SelectionBar({ deliveries, isSendingOut, onAction, onClear }: SelectionBarProps) {
  const insets = useSafeAreaInsets();
  const offeredActions = BULK_ACTIONS.filter(({ action }) =>
    deliveries.some(delivery => delivery.allowedActions.includes(action)),
  );

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      <Row isSpread>
        <AppText variant="subheading" aria-live="polite">{`${deliveries.length} selected`}</AppText>
        <IconButton
          icon={X}
          accessibilityLabel="Clear selection"
          variant="plain"
          onPress={onClear}
        />
      </Row>
      {offeredActions.length === 0 && (
        <AppText isMuted>The platform’s couriers take care of these.</AppText>
      )}
      <Row>
        {offeredActions.map(({ action, label }, index) => (
          <Button
            key={action}
            label={label}
            variant={index === offeredActions.length - 1 ? 'primary' : 'secondary'}
            size={offeredActions.length === BULK_ACTIONS.length ? 'small' : 'large'}
            isLoading={action === 'send_out' && isSendingOut}
            requiresNetwork
            onPress={() => onAction(action, deliveries)}
            style={styles.button}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
