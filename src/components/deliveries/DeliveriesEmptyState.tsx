import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PackageX from 'lucide-react-native/icons/package-x';
import Plus from 'lucide-react-native/icons/plus';

import { useDeliveryListQuery } from '../../hooks/useDeliveries';
import { useHasPermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import {
  ALL_ASSIGNEES,
  clearDeliveryFilters,
  UNASSIGNED,
  useDeliveryFiltersStore,
} from '../../store/deliveryFilters.store';
import { Button, EmptyState } from '../shared';
import { DeliveryListSkeleton } from './DeliveryListSkeleton';

function EmptyQueue() {
  const navigation = useAppNavigation();
  const canCreate = useHasPermission('deliveries:write');
  const canConnectApi = useHasPermission('developers:manage');
  const latestDeliveryQuery = useDeliveryListQuery({ limit: 1 }, true);
  if (latestDeliveryQuery.isLoading) {
    return <DeliveryListSkeleton />;
  }
  const hasHistory = !!latestDeliveryQuery.data?.length;
  const firstUseMessage = canCreate
    ? 'Create your first one here, or let your shop or POS send them in.'
    : 'Deliveries appear here as soon as your team creates them.';

  return (
    <EmptyState
      icon={hasHistory ? PackageCheck : PackageOpen}
      title={hasHistory ? 'All caught up' : 'No deliveries yet'}
      message={
        hasHistory
          ? 'Nothing is waiting or on the road. New orders appear here as they come in.'
          : firstUseMessage
      }
    >
      {canCreate && (
        <Button
          label="Create delivery"
          icon={Plus}
          requiresNetwork
          onPress={() => navigation.navigate('DeliveryForm')}
        />
      )}
      {canConnectApi && !hasHistory && (
        <Button
          label="Connect via API"
          variant="text"
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Developers',
              params: { section: 'integrations' },
            })
          }
        />
      )}
    </EmptyState>
  );
}

function EmptyAssigneeQueue({ isUnassigned }: { isUnassigned: boolean }) {
  return (
    <EmptyState
      icon={PackageCheck}
      tone="success"
      title={isUnassigned ? 'Everything is assigned' : 'This rider is free'}
      message={
        isUnassigned ? 'No delivery is waiting for a rider.' : 'They have no active deliveries.'
      }
    >
      <Button label="Show everyone" variant="secondary" onPress={clearDeliveryFilters} />
    </EmptyState>
  );
}

export function DeliveriesEmptyState() {
  const { statusGroup, assignee } = useDeliveryFiltersStore();
  switch (statusGroup) {
    case 'active':
      return assignee === ALL_ASSIGNEES ? (
        <EmptyQueue />
      ) : (
        <EmptyAssigneeQueue isUnassigned={assignee === UNASSIGNED} />
      );
    case 'completed':
      return (
        <EmptyState
          icon={PackageCheck}
          tone="success"
          title="Nothing delivered yet"
          message="Completed deliveries are kept here with their proof."
        />
      );
    case 'failed_cancelled':
      return (
        <EmptyState
          icon={PackageX}
          tone="neutral"
          title="No failed or cancelled deliveries"
          message="If one doesn’t make it, you can see why and try again from here."
        />
      );
  }
}
