import Inbox from 'lucide-react-native/icons/inbox';

import { useOrderImportsQuery } from '../../hooks/useOrderImports';
import { useAppNavigation } from '../../navigation/hooks';
import type {
  OrderImportResponse,
  OrderState,
} from '../../services/api/generated/endpoints.schemas';
import { joinParts } from '../../utils/text';
import { formatRelativeTime } from '../../utils/time';
import { SKIP_REASON_LABELS } from '../imports/orderLabels';
import {
  Button,
  Chip,
  EmptyState,
  ListRow,
  QueryView,
  RowGroup,
  type ChipAppearance,
} from '../shared';

const PAGE_SIZE = 20;
const STATE_APPEARANCES: Record<OrderState, ChipAppearance> = {
  pending: { label: 'Checking', tone: 'info' },
  needs_review: { label: 'To fix', tone: 'warning' },
  imported: { label: 'Delivery created', tone: 'success' },
  skipped: { label: 'Skipped', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  dismissed: { label: 'Dismissed', tone: 'neutral' },
};

function StoreOrderRow({ order }: { order: OrderImportResponse }) {
  const navigation = useAppNavigation();
  const { deliveryId, draft, skipReason, state } = order;
  const { label, tone } = STATE_APPEARANCES[state];

  const getOpenHandler = () => {
    if (state === 'needs_review') {
      return () => navigation.navigate('DeliveryForm', { orderImportId: order.id });
    }
    return deliveryId ? () => navigation.navigate('DeliveryDetail', { deliveryId }) : undefined;
  };

  return (
    <ListRow
      title={draft.reference || 'Unreadable order'}
      subtitle={joinParts(
        order.isTest && 'Test',
        draft.customerName,
        formatRelativeTime(order.createdAt),
      )}
      trailing={
        <Chip
          tone={tone}
          label={state === 'skipped' && skipReason ? SKIP_REASON_LABELS[skipReason] : label}
        />
      }
      onPress={getOpenHandler()}
    />
  );
}

/** What became of each order that the store has sent. */
export function StoreOrders({ connectionId }: { connectionId: string }) {
  const query = useOrderImportsQuery({ connectionId, limit: PAGE_SIZE });
  return (
    <QueryView query={query} hidesStaleNotice>
      {orders =>
        orders.length === 0 ? (
          <EmptyState
            icon={Inbox}
            tone="neutral"
            title="No orders yet"
            message="Follow the steps under Setup, and orders show up here as they arrive."
          />
        ) : (
          <>
            <RowGroup>
              {orders.map(order => (
                <StoreOrderRow key={order.id} order={order} />
              ))}
            </RowGroup>
            {query.hasNextPage && (
              <Button
                label="Show older orders"
                variant="text"
                requiresNetwork
                isLoading={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </>
        )
      }
    </QueryView>
  );
}
