import Store from 'lucide-react-native/icons/store';

import { CreateForm } from '../../components/deliveryForm/CreateForm';
import { EditForm } from '../../components/deliveryForm/EditForm';
import { OrderForm } from '../../components/deliveryForm/OrderForm';
import { Button, EmptyState, FormFallback, ScrollScreen, TopBar } from '../../components/shared';
import { useDeliveryQuery } from '../../hooks/useDeliveries';
import { useLocationsQuery } from '../../hooks/useLocations';
import { useOrderImportQuery } from '../../hooks/useOrderImports';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { LocationResponse } from '../../services/api/generated/endpoints.schemas';

const FIELD_COUNT = 6;

interface LoaderProps {
  id: string;
  title: string;
  locations: readonly LocationResponse[];
}

function EditLoader({ id, ...formProps }: LoaderProps) {
  const query = useDeliveryQuery(id);
  return query.data ? (
    <EditForm
      {...formProps}
      initialDelivery={query.data}
      reloadDelivery={async () => (await query.refetch({ throwOnError: true })).data}
    />
  ) : (
    <FormFallback title={formProps.title} query={query} fieldCount={FIELD_COUNT} />
  );
}

function RetryLoader({ id, ...formProps }: LoaderProps) {
  const query = useDeliveryQuery(id);
  return query.data ? (
    <CreateForm {...formProps} retryOf={query.data} />
  ) : (
    <FormFallback title={formProps.title} query={query} fieldCount={FIELD_COUNT} />
  );
}

function OrderLoader({ id, ...formProps }: LoaderProps) {
  const query = useOrderImportQuery(id);
  return query.data ? (
    <OrderForm {...formProps} order={query.data} />
  ) : (
    <FormFallback title={formProps.title} query={query} fieldCount={FIELD_COUNT} />
  );
}

export function DeliveryFormScreen() {
  const navigation = useAppNavigation();
  const { deliveryId, retryOfId, orderImportId } = useRouteParams<'DeliveryForm'>() ?? {};
  const locationsQuery = useLocationsQuery();
  const locations = locationsQuery.data;
  const title =
    (deliveryId && 'Edit delivery') ??
    (retryOfId && 'Try again') ??
    (orderImportId && 'Fix order') ??
    'New delivery';

  if (!locations) {
    return <FormFallback title={title} query={locationsQuery} fieldCount={FIELD_COUNT} />;
  }
  if (locations.length === 0) {
    return (
      <ScrollScreen header={<TopBar title={title} />}>
        <EmptyState
          icon={Store}
          title="Add a pickup location first"
          message="Every delivery starts at one of your locations."
        >
          <Button
            label="Add location"
            requiresNetwork
            onPress={() => navigation.navigate('LocationForm')}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }
  if (deliveryId) {
    return <EditLoader id={deliveryId} title={title} locations={locations} />;
  }
  if (retryOfId) {
    return <RetryLoader id={retryOfId} title={title} locations={locations} />;
  }
  if (orderImportId) {
    return <OrderLoader id={orderImportId} title={title} locations={locations} />;
  }
  return <CreateForm title={title} locations={locations} />;
}
