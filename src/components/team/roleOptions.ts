import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import Headset from 'lucide-react-native/icons/headset';

import type { Role } from '../../services/api/generated/endpoints.schemas';
import { ROLE_LABELS } from '../../utils/accountLabels';
import type { Option } from '../shared';

export const ROLE_OPTIONS: readonly Option<Role>[] = [
  {
    value: 'viewer',
    label: ROLE_LABELS.viewer,
    description: 'Sees deliveries, tracking and analytics.',
    icon: Eye,
  },
  {
    value: 'dispatcher',
    label: ROLE_LABELS.dispatcher,
    description: 'Also runs deliveries, riders and cash.',
    icon: Headset,
  },
  {
    value: 'owner',
    label: ROLE_LABELS.owner,
    description: 'Everything, including billing, the team and API keys.',
    icon: Crown,
  },
];
