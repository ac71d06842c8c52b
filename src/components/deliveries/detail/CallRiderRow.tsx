import Phone from 'lucide-react-native/icons/phone';

import { useRidersQuery } from '../../../hooks/useRiders';
import { callPhone } from '../../../utils/links';
import { formatPhone } from '../../../utils/phone';
import { getFirstName } from '../../../utils/text';
import { ListRow, RowGroup } from '../../shared';

export function CallRiderRow({ riderId }: { riderId: string }) {
  const rider = useRidersQuery().data?.find(({ id }) => id === riderId);
  if (!rider) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon={Phone}
        title={`Call ${getFirstName(rider.name)}`}
        subtitle={formatPhone(rider.phone)}
        onPress={() => callPhone(rider.phone)}
      />
    </RowGroup>
  );
}
