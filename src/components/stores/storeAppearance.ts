import type { LucideIcon } from 'lucide-react-native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';

import type {
  StoreConnectionResponse,
  StorePlatform,
} from '../../services/api/generated/endpoints.schemas';
import type { Tone } from '../../theme';
import { formatRelativeTime } from '../../utils/time';
import type { ChipAppearance } from '../shared';

export const PLATFORMS: Record<StorePlatform, { label: string; icon: LucideIcon; tone: Tone }> = {
  shopify: { label: 'Shopify', icon: ShoppingBag, tone: 'success' },
  woocommerce: { label: 'WooCommerce', icon: ShoppingCart, tone: 'violet' },
};

export function getStoreStatus(connection: StoreConnectionResponse): ChipAppearance {
  if (!connection.hasSecret) {
    return { label: 'Set up', tone: 'warning' };
  }
  if (connection.rejectedAt) {
    return { label: 'Error', tone: 'danger' };
  }
  return connection.lastOrderAt
    ? { label: 'Connected', tone: 'success' }
    : { label: 'Waiting', tone: 'neutral' };
}

export function describeLastOrder({ lastOrderAt }: StoreConnectionResponse): string {
  return lastOrderAt ? `Last order ${formatRelativeTime(lastOrderAt)}` : 'No orders yet';
}
