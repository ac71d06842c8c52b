import Bike from 'lucide-react-native/icons/bike';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Truck from 'lucide-react-native/icons/truck';

import type { DeliveryMode } from '../../services/api/generated/endpoints.schemas';
import type { Option } from '../shared';

export const MODE_OPTIONS: readonly Option<DeliveryMode>[] = [
  {
    value: 'self',
    label: 'My riders',
    description: 'Your own riders deliver. No fee.',
    icon: Bike,
  },
  {
    value: 'platform',
    label: 'Platform',
    description: 'Dropline’s couriers deliver, for a fee that you see first.',
    icon: Truck,
  },
  {
    value: 'hybrid',
    label: 'Hybrid',
    description: 'Your riders first. Hand over to a courier when they’re busy.',
    icon: Shuffle,
  },
];
