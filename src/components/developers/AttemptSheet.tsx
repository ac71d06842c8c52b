import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useTimeZone } from '../../hooks/useSession';
import { useRedeliverMutation, WEBHOOK_ERROR_MESSAGES } from '../../hooks/useWebhooks';
import type { WebhookAttemptResponse } from '../../services/api/generated/endpoints.schemas';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCount, joinParts } from '../../utils/text';
import { formatDateTime, MINUTE_MS } from '../../utils/time';
import { showToast } from '../../utils/toast';
import { Button, Chip, CodeBlock, DetailRow, FieldFrame, Notice, Sheet } from '../shared';
import {
  FAILURE_TEXTS,
  formatEventTitle,
  formatRetryCount,
  getAttemptChip,
  getUpcomingRetryAt,
} from './developerLabels';

interface AttemptSheetProps {
  attempt: WebhookAttemptResponse;
  onClose: () => void;
}

export function AttemptSheet({ attempt, onClose }: AttemptSheetProps) {
  const timeZone = useTimeZone();
  const mutation = useRedeliverMutation(attempt.endpointId);
  const retryAt = getUpcomingRetryAt(attempt, useNow(MINUTE_MS));

  const redeliverEvent = () =>
    mutation.mutate(attempt.id, {
      onSuccess: () => {
        onClose();
        showToast('Sending the event again');
      },
    });

  return (
    <Sheet
      title={formatEventTitle(attempt)}
      message={joinParts(formatDateTime(attempt.at, timeZone), formatRetryCount(attempt))}
      onClose={onClose}
      footer={
        <>
          {mutation.isError && (
            <Notice
              tone="danger"
              message={getErrorMessage(mutation.error, WEBHOOK_ERROR_MESSAGES)}
            />
          )}
          <Button
            label="Redeliver"
            icon={RotateCw}
            onPress={redeliverEvent}
            isLoading={mutation.isPending}
            requiresNetwork
          />
        </>
      }
    >
      {attempt.failure && (
        <Notice tone="danger" message={FAILURE_TEXTS[attempt.failure].explanation} />
      )}
      <View>
        <DetailRow label="Result" value={<Chip {...getAttemptChip(attempt)} />} />
        <DetailRow label="Duration" value={`${formatCount(attempt.durationMs)} ms`} />
        {!!retryAt && <DetailRow label="Next retry" value={formatDateTime(retryAt, timeZone)} />}
      </View>
      {!!attempt.responseExcerpt && (
        <FieldFrame label="Your server’s response">
          <CodeBlock code={attempt.responseExcerpt} />
        </FieldFrame>
      )}
      <FieldFrame label="What we sent">
        <CodeBlock
          code={JSON.stringify(JSON.parse(attempt.payload), null, 2)}
          copyLabel="Copy event"
        />
      </FieldFrame>
    </Sheet>
  );
}
