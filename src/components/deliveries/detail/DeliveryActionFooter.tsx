import { StyleSheet } from 'react-native';

import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import type { DeliveryResponse } from '../../../services/api/generated/endpoints.schemas';
import { ActionFooter, Button, Row } from '../../shared';
import {
  ACTION_APPEARANCES,
  getActionLabel,
  getNextAction,
  type OfferedAction,
} from '../deliveryAppearance';

/** The first of these that the delivery allows sits beside its next action. */
const SECONDARY_ACTIONS: OfferedAction[] = ['fail', 'hand_off', 'take_back', 'pick_up'];

interface DeliveryActionFooterProps {
  delivery: DeliveryResponse;
  isSaving: boolean;
  onAction: (action: OfferedAction) => void;
}

export function DeliveryActionFooter({ delivery, isSaving, onAction }: DeliveryActionFooterProps) {
  // At 320 points, two large buttons wrap onto two rows and cover a quarter of the screen.
  const isNarrow = useIsNarrowWindow();
  const buttonSize = isNarrow ? 'small' : 'large';
  const nextAction = getNextAction(delivery);
  const secondaryAction = SECONDARY_ACTIONS.find(action =>
    delivery.allowedActions.includes(action),
  );
  if (!nextAction && !secondaryAction) {
    return null;
  }

  return (
    <ActionFooter>
      <Row wraps>
        {secondaryAction && (
          <Button
            label={getActionLabel(secondaryAction, delivery)}
            variant="secondary"
            size={buttonSize}
            isDisabled={isSaving}
            requiresNetwork
            onPress={() => onAction(secondaryAction)}
            style={styles.secondaryButton}
          />
        )}
        {nextAction && (
          <Button
            label={getActionLabel(nextAction, delivery)}
            icon={isNarrow ? undefined : ACTION_APPEARANCES[nextAction].icon}
            size={buttonSize}
            isLoading={isSaving}
            requiresNetwork
            onPress={() => onAction(nextAction)}
            style={styles.primaryButton}
          />
        )}
      </Row>
    </ActionFooter>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { flexGrow: 1 },
  primaryButton: { flexGrow: 4 },
});
