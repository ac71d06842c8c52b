import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useAppNavigation } from '../../navigation/hooks';
import type { WebhookResponse } from '../../services/api/generated/endpoints.schemas';
import { MenuSheet, type MenuItem } from '../shared';
import { splitUrl } from './developerLabels';

export type WebhookAction = 'replay' | 'rotate' | 'delete';

interface WebhookMenuProps {
  endpoint: WebhookResponse;
  onSelect: (action: WebhookAction) => void;
  onClose: () => void;
}

export function WebhookMenu({ endpoint, onSelect, onClose }: WebhookMenuProps) {
  const navigation = useAppNavigation();
  const items: MenuItem[] = [
    {
      title: 'Edit endpoint',
      subtitle: 'Its address and events',
      icon: Pencil,
      onPress: () => navigation.navigate('WebhookForm', { endpointId: endpoint.id }),
    },
    {
      title: 'Replay events',
      subtitle: 'Send what failed or was missed',
      icon: RotateCcw,
      onPress: () => onSelect('replay'),
    },
    {
      title: 'Rotate signing secret',
      subtitle: 'If it’s lost or leaked',
      icon: KeyRound,
      onPress: () => onSelect('rotate'),
    },
    { title: 'Delete endpoint', icon: Trash2, tone: 'danger', onPress: () => onSelect('delete') },
  ];

  return (
    <MenuSheet
      title={splitUrl(endpoint.url).host}
      items={items.map(item => ({ ...item, requiresNetwork: true }))}
      onClose={onClose}
    />
  );
}
