import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useForm } from 'react-hook-form';

import { useReplayMutation, WEBHOOK_ERROR_MESSAGES } from '../../hooks/useWebhooks';
import { formatQuantity } from '../../utils/text';
import { getEpochMs } from '../../utils/time';
import { showToast } from '../../utils/toast';
import { ConfirmSheet, DateTimeField } from '../shared';

interface ReplaySheetProps {
  endpointId: string;
  onClose: () => void;
}

export function ReplaySheet({ endpointId, onClose }: ReplaySheetProps) {
  const mutation = useReplayMutation(endpointId);
  const form = useForm<{ since: string | null }>({ defaultValues: { since: null } });

  const replayEvents = () => {
    const since = form.getValues('since');
    mutation.mutate(new Date(since ? getEpochMs(since) : 0), {
      onSuccess: ({ eventCount }) => {
        onClose();
        showToast(
          eventCount > 0
            ? `Replaying ${formatQuantity(eventCount, 'event')}`
            : 'Nothing failed or was missed in that time',
        );
      },
    });
  };

  return (
    <ConfirmSheet
      title="Replay events"
      message="We send every event that failed or was missed again, with its original id."
      icon={RotateCcw}
      confirmLabel="Replay events"
      isLoading={mutation.isPending}
      error={mutation.error}
      errorMessages={WEBHOOK_ERROR_MESSAGES}
      onConfirm={replayEvents}
      onClose={onClose}
    >
      <DateTimeField
        control={form.control}
        name="since"
        label="Since"
        placeholder="The last 30 days"
      />
    </ConfirmSheet>
  );
}
