import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { DeleteLocationSheet } from '../../components/locations/DeleteLocationSheet';
import { LocationCard } from '../../components/locations/LocationCard';
import { LocationListSkeleton } from '../../components/locations/LocationListSkeleton';
import {
  Button,
  EmptyState,
  Fab,
  MenuSheet,
  QueryList,
  Screen,
  TopBar,
} from '../../components/shared';
import { useLocationsQuery } from '../../hooks/useLocations';
import { useHasPermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import type { LocationResponse } from '../../services/api/generated/endpoints.schemas';

interface OpenSheet {
  kind: 'menu' | 'delete';
  location: LocationResponse;
}

export function LocationsScreen() {
  const navigation = useAppNavigation();
  const canWrite = useHasPermission('fleet:write');
  const query = useLocationsQuery();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const hasFab = canWrite && !!query.data?.length;
  const addLocation = () => navigation.navigate('LocationForm');
  const closeSheet = () => setSheet(null);

  return (
    <Screen header={<TopBar title="Locations" />}>
      <QueryList
        query={query}
        items={query.data}
        keyExtractor={location => location.id}
        renderItem={({ item: location }) => (
          <LocationCard
            location={location}
            onPress={canWrite ? () => setSheet({ kind: 'menu', location }) : undefined}
          />
        )}
        hasFab={hasFab}
        skeleton={<LocationListSkeleton />}
        emptyState={
          <EmptyState
            icon={Store}
            title="No locations yet"
            message={
              canWrite
                ? 'Add the place where riders pick up your orders.'
                : 'An owner or a dispatcher can add the first one.'
            }
          >
            {canWrite && (
              <Button label="Add location" icon={Plus} requiresNetwork onPress={addLocation} />
            )}
          </EmptyState>
        }
      />
      {hasFab && <Fab accessibilityLabel="Add location" onPress={addLocation} />}
      {sheet?.kind === 'menu' && (
        <MenuSheet
          title={sheet.location.label}
          message={sheet.location.address}
          onClose={closeSheet}
          items={[
            {
              title: 'Edit location',
              icon: Pencil,
              requiresNetwork: true,
              onPress: () => navigation.navigate('LocationForm', { location: sheet.location }),
            },
            {
              title: 'Delete location',
              icon: Trash,
              tone: 'danger',
              requiresNetwork: true,
              onPress: () => setSheet({ ...sheet, kind: 'delete' }),
            },
          ]}
        />
      )}
      {sheet?.kind === 'delete' && (
        <DeleteLocationSheet location={sheet.location} onClose={closeSheet} />
      )}
    </Screen>
  );
}
