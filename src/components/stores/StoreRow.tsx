import type { StoreConnectionResponse } from '../../services/api/generated/endpoints.schemas';
import { Chip, ListRow } from '../shared';
import { describeLastOrder, getStoreStatus, PLATFORMS } from './storeAppearance';

interface StoreRowProps {
  connection: StoreConnectionResponse;
  onPress?: () => void;
}

export function StoreRow({ connection, onPress }: StoreRowProps) {
  const { icon, tone } = PLATFORMS[connection.platform];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={connection.name}
      subtitle={describeLastOrder(connection)}
      trailing={<Chip {...getStoreStatus(connection)} />}
      onPress={onPress}
    />
  );
}
