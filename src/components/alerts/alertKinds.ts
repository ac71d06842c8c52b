import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Gauge from 'lucide-react-native/icons/gauge';
import Inbox from 'lucide-react-native/icons/inbox';
import PackageX from 'lucide-react-native/icons/package-x';
import Receipt from 'lucide-react-native/icons/receipt';
import Truck from 'lucide-react-native/icons/truck';
import WebhookOff from 'lucide-react-native/icons/webhook-off';

import type { AlertKind } from '../../services/api/generated/endpoints.schemas';
import type { Tone } from '../../theme';

interface AlertKindDetails {
  icon: LucideIcon;
  tone: Tone;
  subject: 'billing' | 'delivery' | 'webhook' | 'reviewQueue';
}

export const ALERT_KINDS: Record<AlertKind, AlertKindDetails> = {
  delivery_limit_near: { icon: Gauge, tone: 'warning', subject: 'billing' },
  delivery_limit_reached: { icon: Gauge, tone: 'danger', subject: 'billing' },
  invoice_issued: { icon: Receipt, tone: 'info', subject: 'billing' },
  invoice_overdue: { icon: Receipt, tone: 'danger', subject: 'billing' },
  webhook_disabled: { icon: WebhookOff, tone: 'danger', subject: 'webhook' },
  delivery_failed: { icon: PackageX, tone: 'danger', subject: 'delivery' },
  no_courier: { icon: Truck, tone: 'warning', subject: 'delivery' },
  order_cancelled: { icon: CircleX, tone: 'warning', subject: 'delivery' },
  order_needs_review: { icon: Inbox, tone: 'accent', subject: 'reviewQueue' },
};
