import PackageOpen from 'lucide-react-native/icons/package-open';

import { Button, EmptyState, ScrollScreen, TabTitle } from '../../components/shared';
import { useAppNavigation } from '../../navigation/hooks';

export function DeliveriesScreen() {
  const navigation = useAppNavigation();
  return (
    <ScrollScreen header={<TabTitle title="Deliveries" />}>
      <EmptyState
        icon={PackageOpen}
        title="No deliveries yet"
        message="Create your first one here, or let your shop or POS send them in."
      >
        <Button
          label="Create delivery"
          requiresNetwork
          onPress={() => navigation.navigate('DeliveryForm')}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
