import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';

import { useDeleteRiderMutation, useRevokePortalLinkMutation } from '../../hooks/useRiders';
import { useAppNavigation } from '../../navigation/hooks';
import type { RiderResponse } from '../../services/api/generated/endpoints.schemas';
import { callPhone } from '../../utils/links';
import { formatPhone } from '../../utils/phone';
import { getFirstName } from '../../utils/text';
import { showToast } from '../../utils/toast';
import { ConfirmSheet, MenuSheet, type MenuItem } from '../shared';

export type RiderSheetKind = 'menu' | 'portalLink' | 'revokeLink' | 'delete';

interface RiderSheetProps {
  rider: RiderResponse;
  onClose: () => void;
}

interface RiderMenuSheetProps extends RiderSheetProps {
  onOpenSheet: (kind: RiderSheetKind) => void;
}

export function RiderMenuSheet({ rider, onOpenSheet, onClose }: RiderMenuSheetProps) {
  const navigation = useAppNavigation();
  const items: MenuItem[] = [
    {
      title: 'Call',
      subtitle: formatPhone(rider.phone),
      icon: Phone,
      onPress: () => callPhone(rider.phone),
    },
    {
      title: rider.hasPortalLink ? 'Share a new rider link' : 'Share rider link',
      subtitle: 'For shifts, status updates and live position',
      icon: Link,
      requiresNetwork: true,
      onPress: () => onOpenSheet('portalLink'),
    },
    {
      title: 'Edit rider',
      icon: Pencil,
      requiresNetwork: true,
      onPress: () => navigation.navigate('RiderForm', { rider }),
    },
  ];
  if (rider.hasPortalLink) {
    items.push({
      title: 'Revoke rider link',
      icon: Unlink,
      tone: 'danger',
      requiresNetwork: true,
      onPress: () => onOpenSheet('revokeLink'),
    });
  }
  items.push({
    title: 'Delete rider',
    icon: Trash,
    tone: 'danger',
    requiresNetwork: true,
    onPress: () => onOpenSheet('delete'),
  });
  return <MenuSheet title={rider.name} items={items} onClose={onClose} />;
}

export function RevokeLinkSheet({ rider, onClose }: RiderSheetProps) {
  const revocation = useRevokePortalLinkMutation();
  const reportRevocation = () => {
    showToast('Rider link revoked');
    onClose();
  };

  return (
    <ConfirmSheet
      icon={Unlink}
      title={`Revoke ${getFirstName(rider.name)}’s link?`}
      message="The link stops working at once and the shift ends. Assigned deliveries stay with the rider."
      confirmLabel="Revoke link"
      isDestructive
      isLoading={revocation.isPending}
      error={revocation.error}
      onConfirm={() => revocation.mutate(rider.id, { onSuccess: reportRevocation })}
      onClose={onClose}
    />
  );
}

export function DeleteRiderSheet({ rider, onClose }: RiderSheetProps) {
  const deletion = useDeleteRiderMutation();
  const reportDeletion = () => {
    showToast('Rider deleted');
    onClose();
  };

  return (
    <ConfirmSheet
      icon={Trash}
      title={`Delete ${rider.name}?`}
      message="The rider can no longer be assigned, and their link stops working. Past deliveries keep their name."
      confirmLabel="Delete rider"
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error}
      errorMessages={{
        rider_in_use: `${getFirstName(rider.name)} has active deliveries. Complete or reassign them first.`,
      }}
      onConfirm={() => deletion.mutate(rider.id, { onSuccess: reportDeletion })}
      onClose={onClose}
    />
  );
}
