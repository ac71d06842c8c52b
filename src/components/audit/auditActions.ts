import type { LucideIcon } from 'lucide-react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Package from 'lucide-react-native/icons/package';
import Plug from 'lucide-react-native/icons/plug';
import UserCog from 'lucide-react-native/icons/user-cog';

import type {
  AuditCategory,
  AuditEntryResponse,
} from '../../services/api/generated/endpoints.schemas';
import type { Tone } from '../../theme';
import { formatReference } from '../../utils/deliveryLabels';

export const CATEGORY_APPEARANCES: Record<
  AuditCategory,
  { label: string; icon: LucideIcon; tone: Tone }
> = {
  delivery: { label: 'Deliveries', icon: Package, tone: 'accent' },
  account: { label: 'Account', icon: UserCog, tone: 'info' },
  integration: { label: 'Integrations', icon: Plug, tone: 'violet' },
  api: { label: 'API', icon: KeyRound, tone: 'warning' },
};

/** The actions whose own name does not read well. "rider.created" becomes "Rider created". */
const ACTION_TITLES: Partial<Record<string, string>> = {
  'alert_preference.updated': 'Notifications changed',
  'api_key.created': 'API key created',
  'api_key.revoked': 'API key revoked',
  'cash.exported': 'Cash settlements exported',
  'csv.imported': 'CSV file imported',
  'delivery.handed_off': 'Handed to platform',
  'delivery.photo_attached': 'Proof photo added',
  'delivery.delivered': 'Delivery completed',
  'delivery.taken_back': 'Taken back from platform',
  'delivery.updated': 'Delivery edited',
  'member.invitation_cancelled': 'Invitation withdrawn',
  'member.invitation_resent': 'Invitation resent',
  'member.joined': 'Invitation accepted',
  'member.password_changed': 'Password changed',
  'member.password_reset': 'Password reset',
  'member.profile_updated': 'Profile changed',
  'member.role_changed': 'Role changed',
  'member.signed_in': 'Signed in',
  'member.signed_out': 'Signed out',
  'orders.rechecked': 'Waiting orders checked again',
  'partner.created': 'Business created',
  'partner.updated': 'Business settings changed',
  'portal_link.created': 'Rider link created',
  'portal_link.revoked': 'Rider link revoked',
  'rider.shift_ended': 'Shift ended',
  'rider.shift_started': 'Shift started',
  'subscription.restored': 'Plan limits restored',
  'subscription.restricted': 'Plan limited until payment',
  'store_connection.created': 'Shop connected',
  'store_connection.deleted': 'Shop disconnected',
  'webhook.redelivered': 'Webhook event sent again',
  'webhook.replayed': 'Missed webhook events sent',
  'webhook.tested': 'Test event sent',
};

/** Writes "webhook.secret_rotated" or "orderCount" as words, with a capital first letter. */
export function formatIdentifier(identifier: string): string {
  const words = identifier
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[._]/g, ' ')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function getActionTitle({ action }: AuditEntryResponse): string {
  return ACTION_TITLES[action] ?? formatIdentifier(action);
}

/** Returns null where the target would only repeat the actor, as for a sign-in. */
export function getTargetLabel({ action, actor, targetLabel }: AuditEntryResponse): string | null {
  if (!targetLabel || targetLabel === actor) {
    return null;
  }
  return action.startsWith('delivery.') ? formatReference(targetLabel) : targetLabel;
}
