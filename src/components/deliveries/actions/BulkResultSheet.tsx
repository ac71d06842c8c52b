import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { DELIVERY_ERROR_MESSAGES } from '../../../hooks/useDeliveries';
import type {
  DeliveryResponse,
  DeliveryResult,
} from '../../../services/api/generated/endpoints.schemas';
import { formatReference } from '../../../utils/deliveryLabels';
import { getCodeMessage } from '../../../utils/errorMessages';
import { joinParts } from '../../../utils/text';
import { Button, ListRow, Sheet } from '../../shared';

export interface BulkOutcome {
  /** Completes a sentence about the deliveries: "sent out", "assigned to Mateo". */
  successText: string;
  deliveries: DeliveryResponse[];
  results: DeliveryResult[];
}

const BULK_ERROR_MESSAGES = {
  ...DELIVERY_ERROR_MESSAGES,
  invalid_transition: 'Not possible in its current status or mode.',
};

export function BulkResultSheet({
  successText,
  deliveries,
  results,
  onClose,
}: BulkOutcome & { onClose: () => void }) {
  const failures = results.filter(result => result.error);
  const successes = results.filter(result => !result.error);

  return (
    <Sheet
      title={`${successes.length} of ${results.length} ${successText}`}
      message="The others were left as they were."
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View>
        {[...failures, ...successes].map(({ index, error }) => (
          <ListRow
            key={index}
            icon={error ? X : Check}
            tone={error ? 'danger' : 'success'}
            title={joinParts(
              formatReference(deliveries[index].reference),
              deliveries[index].customerName,
            )}
            subtitle={
              error ? getCodeMessage(error.code, error.status, BULK_ERROR_MESSAGES) : 'Done'
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
