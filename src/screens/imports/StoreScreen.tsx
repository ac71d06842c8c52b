import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';

import {
  IconButton,
  ListRow,
  Notice,
  QueryView,
  RowGroup,
  ScrollScreen,
  SegmentedControl,
  TopBar,
  type Option,
} from '../../components/shared';
import { PLATFORMS } from '../../components/stores/storeAppearance';
import { StoreOrders } from '../../components/stores/StoreOrders';
import { StoreRow } from '../../components/stores/StoreRow';
import { StoreSetupSteps } from '../../components/stores/StoreSetupSteps';
import { DisconnectStoreSheet, RotateStoreSecretSheet } from '../../components/stores/storeSheets';
import { useLocationsQuery } from '../../hooks/useLocations';
import { useStoreConnectionQuery } from '../../hooks/useStoreConnections';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { StoreConnectionResponse } from '../../services/api/generated/endpoints.schemas';
import { colors } from '../../theme';
import { MODE_LABELS } from '../../utils/deliveryLabels';
import { formatRelativeTime } from '../../utils/time';

type Section = 'orders' | 'setup';

const SECTION_OPTIONS: Option<Section>[] = [
  { value: 'orders', label: 'Orders' },
  { value: 'setup', label: 'Setup' },
];

interface StoreDetailsProps {
  connection: StoreConnectionResponse;
  secret: string | undefined;
  onRotateSecret: () => void;
}

function StoreDetails({ connection, secret, onRotateSecret }: StoreDetailsProps) {
  const navigation = useAppNavigation();
  const { data: locations } = useLocationsQuery();
  const isWorking = !!connection.lastOrderAt && !connection.rejectedAt;
  const [section, setSection] = useState<Section>(isWorking ? 'orders' : 'setup');
  const pickup = locations?.find(location => location.id === connection.locationId);

  return (
    <>
      <RowGroup>
        <StoreRow connection={connection} />
        <ListRow
          icon={Store}
          tone={locations && !pickup ? 'danger' : 'neutral'}
          title={locations ? (pickup?.label ?? 'Choose a pickup location') : 'Pickup location'}
          subtitle={`${MODE_LABELS[connection.mode]} delivery`}
          trailing={<Pencil size={18} color={colors.textMuted} />}
          accessibilityLabel="Edit shop"
          onPress={() =>
            navigation.navigate('StoreForm', { platform: connection.platform, connection })
          }
        />
      </RowGroup>
      {connection.hasSecret && !!connection.rejectedAt && (
        <Notice
          tone="danger"
          title="The secret doesn’t match"
          message={`We refused a message ${formatRelativeTime(connection.rejectedAt)}. Repeat step 2, then check your shop for orders that didn’t arrive.`}
        />
      )}
      <SegmentedControl
        accessibilityLabel="Section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
      {section === 'orders' ? (
        <StoreOrders connectionId={connection.id} />
      ) : (
        <StoreSetupSteps connection={connection} secret={secret} onRotateSecret={onRotateSecret} />
      )}
    </>
  );
}

export function StoreScreen() {
  const params = useRouteParams<'Store'>();
  const query = useStoreConnectionQuery(params.connectionId);
  const [secret, setSecret] = useState(params.secret);
  const [openSheet, setOpenSheet] = useState<'rotate' | 'disconnect' | null>(null);
  const connection = query.data;
  const closeSheet = () => setOpenSheet(null);

  const disconnectButton = connection && (
    <IconButton
      icon={Unplug}
      accessibilityLabel="Disconnect shop"
      requiresNetwork
      onPress={() => setOpenSheet('disconnect')}
    />
  );
  const title = connection
    ? (connection.storeHost ?? PLATFORMS[connection.platform].label)
    : 'Shop';

  return (
    <ScrollScreen
      header={<TopBar title={title} actions={disconnectButton} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {data => (
          <StoreDetails
            connection={data}
            secret={secret}
            onRotateSecret={() => setOpenSheet('rotate')}
          />
        )}
      </QueryView>
      {connection && openSheet === 'rotate' && (
        <RotateStoreSecretSheet
          connection={connection}
          onRotated={setSecret}
          onClose={closeSheet}
        />
      )}
      {connection && openSheet === 'disconnect' && (
        <DisconnectStoreSheet connection={connection} onClose={closeSheet} />
      )}
    </ScrollScreen>
  );
}
