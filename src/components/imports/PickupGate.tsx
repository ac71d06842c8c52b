import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { useLocationsQuery } from '../../hooks/useLocations';
import { useAppNavigation } from '../../navigation/hooks';
import type { LocationResponse } from '../../services/api/generated/endpoints.schemas';
import { Button, EmptyState, FormFallback, ScrollScreen, TopBar, type Option } from '../shared';

export interface PickupChoices {
  options: Option<string>[];
  defaultId: string;
}

interface PickupGateProps {
  title: string;
  children: (pickups: PickupChoices) => ReactNode;
}

function createOption({ id, label, address }: LocationResponse): Option<string> {
  return { value: id, label, description: address };
}

/** Renders a screen that needs a pickup location once the partner is known to have one. */
export function PickupGate({ title, children }: PickupGateProps) {
  const navigation = useAppNavigation();
  const query = useLocationsQuery();
  if (!query.data) {
    return <FormFallback title={title} query={query} fieldCount={3} />;
  }
  const [firstLocation] = query.data;
  if (firstLocation) {
    return children({ options: query.data.map(createOption), defaultId: firstLocation.id });
  }
  return (
    <ScrollScreen header={<TopBar title={title} />}>
      <EmptyState
        icon={MapPin}
        title="Add a pickup location first"
        message="Every order needs a place where riders collect it."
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
