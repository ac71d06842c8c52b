import ArchiveX from 'lucide-react-native/icons/archive-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import { DeliveryListSkeleton } from '../../components/deliveries/DeliveryListSkeleton';
import { getOrderName, ReviewOrderCard } from '../../components/imports/ReviewOrderCard';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  IconButton,
  Notice,
  PillGroup,
  QueryList,
  Screen,
  TopBar,
} from '../../components/shared';
import {
  ORDER_ERROR_MESSAGES,
  useDismissOrderMutation,
  useOrderImportsQuery,
  useOrderImportSummaryQuery,
  useRecheckOrdersMutation,
} from '../../hooks/useOrderImports';
import { useHasPermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import type {
  OrderImportResponse,
  OrderImportSummary,
} from '../../services/api/generated/endpoints.schemas';
import { formatCount, formatQuantity } from '../../utils/text';
import { showToast } from '../../utils/toast';

type QueueState = 'needs_review' | 'dismissed';

interface DismissSheetProps {
  order: OrderImportResponse;
  onClose: () => void;
}

function describeRecheck({ needsReviewCount, pendingCount }: OrderImportSummary): string {
  if (pendingCount > 0) {
    return 'Checking your orders again';
  }
  return needsReviewCount === 0
    ? 'Every order is now a delivery'
    : `Checked. ${formatQuantity(needsReviewCount, 'order still needs', 'orders still need')} you`;
}

function DismissSheet({ order, onClose }: DismissSheetProps) {
  const dismissMutation = useDismissOrderMutation();
  return (
    <ConfirmSheet
      icon={ArchiveX}
      title={`Dismiss ${getOrderName(order)}?`}
      message="It won’t be delivered, and the customer isn’t told. You can put it back from Dismissed."
      confirmLabel="Dismiss order"
      isDestructive
      isLoading={dismissMutation.isPending}
      error={dismissMutation.error}
      errorMessages={ORDER_ERROR_MESSAGES}
      onConfirm={() => dismissMutation.mutate(order.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function LimitNotice() {
  const navigation = useAppNavigation();
  const canManageBilling = useHasPermission('billing:manage');
  return canManageBilling ? (
    <Notice
      message="Upgrade your plan, then check again to send these orders out."
      actionLabel="Plans"
      onPress={() => navigation.navigate('Billing')}
    />
  ) : (
    <Notice message="Ask the owner to upgrade the plan, then check again." />
  );
}

export function ReviewQueueScreen() {
  const navigation = useAppNavigation();
  const [state, setState] = useState<QueueState>('needs_review');
  const [orderToDismiss, setOrderToDismiss] = useState<OrderImportResponse | null>(null);
  const query = useOrderImportsQuery({ state });
  const waitingCount = useOrderImportSummaryQuery().data?.needsReviewCount;
  const recheckMutation = useRecheckOrdersMutation();
  const isWaitingList = state === 'needs_review';
  const isOverLimit = query.data?.some(order =>
    order.issues.some(issue => issue.reason === 'delivery_limit_reached'),
  );

  const recheckButton = !!waitingCount && (
    <IconButton
      icon={RefreshCw}
      accessibilityLabel="Check again"
      requiresNetwork
      isLoading={recheckMutation.isPending}
      onPress={() =>
        recheckMutation.mutate(undefined, {
          onSuccess: summary => showToast(describeRecheck(summary)),
        })
      }
    />
  );

  return (
    <Screen header={<TopBar title="Needs attention" actions={recheckButton} />}>
      <QueryList
        query={query}
        items={query.data}
        keyExtractor={order => order.id}
        renderItem={({ item }) => <ReviewOrderCard order={item} onDismiss={setOrderToDismiss} />}
        skeleton={<DeliveryListSkeleton />}
        header={
          <>
            <PillGroup
              accessibilityLabel="Orders"
              options={[
                {
                  value: 'needs_review',
                  label: waitingCount ? `Waiting ${formatCount(waitingCount)}` : 'Waiting',
                },
                { value: 'dismissed', label: 'Dismissed' },
              ]}
              value={state}
              onChange={setState}
            />
            {isWaitingList && isOverLimit && <LimitNotice />}
          </>
        }
        emptyState={
          isWaitingList ? (
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title="All caught up"
              message="An order from a shop or a spreadsheet waits here when it needs a fix."
            >
              <Button
                label="Go to deliveries"
                variant="secondary"
                onPress={() => navigation.popTo('Tabs', { screen: 'Deliveries' })}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon={ArchiveX}
              tone="neutral"
              title="Nothing dismissed"
              message="Orders that you dismiss stay here, in case you change your mind."
            />
          )
        }
      />
      {orderToDismiss && (
        <DismissSheet order={orderToDismiss} onClose={() => setOrderToDismiss(null)} />
      )}
    </Screen>
  );
}
