import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bike from 'lucide-react-native/icons/bike';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type {
  DeliveryAction,
  DeliveryMode,
  DeliveryResponse,
} from '../../services/api/generated/endpoints.schemas';
import { colors, tones } from '../../theme';
import type { Urgency } from '../../utils/deliveryTiming';

/** `start_transit` has no control of its own: the server allows `send_out` wherever it applies. */
export type OfferedAction = Exclude<DeliveryAction, 'start_transit'>;

export const ACTION_APPEARANCES: Record<OfferedAction, { label: string; icon: LucideIcon }> = {
  assign: { label: 'Assign rider', icon: Bike },
  send_out: { label: 'Send out', icon: Send },
  pick_up: { label: 'Mark picked up', icon: PackageCheck },
  deliver: { label: 'Mark delivered', icon: Check },
  fail: { label: 'Mark failed', icon: CircleX },
  hand_off: { label: 'Hand to platform', icon: Truck },
  take_back: { label: 'Take back', icon: Undo2 },
  retry: { label: 'Try again', icon: RotateCcw },
  edit: { label: 'Edit delivery', icon: Pencil },
  cancel: { label: 'Cancel delivery', icon: Ban },
};

export const MODE_ICONS: Record<DeliveryMode, LucideIcon> = {
  self: Bike,
  platform: Truck,
  hybrid: Shuffle,
};

export const URGENCY_COLORS: Record<Urgency, string> = {
  normal: colors.text,
  atRisk: tones.warning.foreground,
  late: tones.danger.foreground,
};

export function getNextAction({ nextAction }: DeliveryResponse): OfferedAction | null {
  return nextAction === 'start_transit' ? 'send_out' : nextAction;
}

export function getActionLabel(action: OfferedAction, delivery: DeliveryResponse): string {
  return action === 'assign' && delivery.riderId
    ? 'Change rider'
    : ACTION_APPEARANCES[action].label;
}
