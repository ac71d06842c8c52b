import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { useAppNavigation } from '../../../navigation/hooks';
import type { NextAttempt } from '../../../services/api/generated/endpoints.schemas';
import { formatReference } from '../../../utils/deliveryLabels';
import { Notice } from '../../shared';

/** Keeps a dispatcher from sending the same failed order out twice. */
export function NextAttemptNotice({ attempt }: { attempt: NextAttempt }) {
  const navigation = useAppNavigation();
  return (
    <Notice
      tone="warning"
      icon={RotateCcw}
      message={`Already tried again as ${formatReference(attempt.reference)}.`}
      actionLabel="Open"
      onPress={() => navigation.push('DeliveryDetail', { deliveryId: attempt.id })}
    />
  );
}
