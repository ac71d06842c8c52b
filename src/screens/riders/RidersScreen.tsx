import { useIsFocused } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Bike from 'lucide-react-native/icons/bike';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { PortalLinkSheet } from '../../components/riders/PortalLinkSheet';
import { RiderCard } from '../../components/riders/RiderCard';
import {
  DeleteRiderSheet,
  RevokeLinkSheet,
  RiderMenuSheet,
  type RiderSheetKind,
} from '../../components/riders/riderSheets';
import {
  AppText,
  Button,
  EmptyState,
  Fab,
  IconButton,
  QueryList,
  Screen,
  TabTitle,
} from '../../components/shared';
import { useRidersQuery } from '../../hooks/useRiders';
import { useHasPermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import type { RiderResponse } from '../../services/api/generated/endpoints.schemas';
import { formatQuantity, joinParts } from '../../utils/text';

const SHEETS = {
  menu: RiderMenuSheet,
  portalLink: PortalLinkSheet,
  revokeLink: RevokeLinkSheet,
  delete: DeleteRiderSheet,
};

/** Active riders first, among them those on shift, and then by name. */
function compareRiders(first: RiderResponse, second: RiderResponse): number {
  return (
    Number(second.active) - Number(first.active) ||
    Number(second.onShift) - Number(first.onShift) ||
    first.name.localeCompare(second.name)
  );
}

function summarizeRiders(riders: RiderResponse[]): string {
  const onShiftCount = riders.filter(rider => rider.active && rider.onShift).length;
  return joinParts(formatQuantity(riders.length, 'rider'), `${onShiftCount} on shift`);
}

export function RidersScreen() {
  const navigation = useAppNavigation();
  const canManageCash = useHasPermission('cash:manage');
  const query = useRidersQuery({ isPolling: useIsFocused() });
  const [sheet, setSheet] = useState<{ kind: RiderSheetKind; rider: RiderResponse } | null>(null);
  const OpenSheet = sheet && SHEETS[sheet.kind];
  const riders = [...(query.data ?? [])].sort(compareRiders);
  const hasFab = riders.length > 0;
  const addRider = () => navigation.navigate('RiderForm');

  const cashButton = canManageCash && (
    <IconButton
      icon={Banknote}
      accessibilityLabel="Cash"
      onPress={() => navigation.navigate('Cash')}
    />
  );

  return (
    <Screen header={<TabTitle title="Riders" actions={cashButton} />}>
      <QueryList
        query={query}
        items={riders}
        keyExtractor={rider => rider.id}
        renderItem={({ item: rider }) => (
          <RiderCard rider={rider} onPress={() => setSheet({ kind: 'menu', rider })} />
        )}
        header={riders.length > 0 && <AppText isMuted>{summarizeRiders(riders)}</AppText>}
        hasFab={hasFab}
        emptyState={
          <EmptyState
            icon={Bike}
            title="No riders yet"
            message="Add your own riders to assign them deliveries and follow them on the map."
          >
            <Button label="Add rider" icon={Plus} requiresNetwork onPress={addRider} />
          </EmptyState>
        }
      />
      {hasFab && <Fab accessibilityLabel="Add rider" onPress={addRider} />}
      {OpenSheet && (
        <OpenSheet
          rider={sheet.rider}
          onOpenSheet={kind => setSheet({ ...sheet, kind })}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
