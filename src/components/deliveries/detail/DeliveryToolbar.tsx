import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { useSession } from '../../../hooks/useSession';
import type { DeliveryResponse } from '../../../services/api/generated/endpoints.schemas';
import { useServices } from '../../../services/ServicesProvider';
import { formatReference } from '../../../utils/deliveryLabels';
import { showToast } from '../../../utils/toast';
import { IconButton, MenuSheet, type MenuItem } from '../../shared';
import { ACTION_APPEARANCES, getActionLabel, type OfferedAction } from '../deliveryAppearance';

const MENU_ACTIONS: OfferedAction[] = [
  'edit',
  'assign',
  'pick_up',
  'hand_off',
  'take_back',
  'cancel',
];

interface DeliveryToolbarProps {
  delivery: DeliveryResponse;
  onAction: (action: OfferedAction) => void;
}

export function DeliveryToolbar({ delivery, onAction }: DeliveryToolbarProps) {
  const { sharing } = useServices();
  const { partner } = useSession();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const menuItems = MENU_ACTIONS.filter(action => delivery.allowedActions.includes(action)).map(
    (action): MenuItem => ({
      title: getActionLabel(action, delivery),
      icon: ACTION_APPEARANCES[action].icon,
      tone: action === 'cancel' ? 'danger' : 'accent',
      requiresNetwork: true,
      onPress: () => onAction(action),
    }),
  );

  const shareTrackingLink = () =>
    sharing
      .shareText(`Follow your order from ${partner.name}: ${delivery.trackingUrl}`)
      .catch(() => showToast('Couldn’t open the share sheet. Try again.', 'danger'));

  return (
    <>
      <IconButton
        icon={Share2}
        accessibilityLabel="Share tracking link"
        onPress={() => void shareTrackingLink()}
      />
      {menuItems.length > 0 && (
        <IconButton
          icon={Ellipsis}
          accessibilityLabel="More actions"
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {isMenuOpen && (
        <MenuSheet
          title={`Delivery ${formatReference(delivery.reference)}`}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
