import { useNow } from '../../hooks/useNow';
import { useTimeZone } from '../../hooks/useSession';
import type { WebhookAttemptResponse } from '../../services/api/generated/endpoints.schemas';
import { formatCount, joinParts } from '../../utils/text';
import { formatDateTime, formatShortDateTime } from '../../utils/time';
import {
  formatEventTitle,
  formatRetryCount,
  getAttemptChip,
  getUpcomingRetryAt,
} from './developerLabels';
import { LogEntryCard } from './LogEntryCard';

interface AttemptCardProps {
  attempt: WebhookAttemptResponse;
  onPress: () => void;
}

const CLOCK_INTERVAL_MS = 10_000;

export function AttemptCard({ attempt, onPress }: AttemptCardProps) {
  const timeZone = useTimeZone();
  const retryAt = getUpcomingRetryAt(attempt, useNow(CLOCK_INTERVAL_MS));
  const failureNote = retryAt
    ? `Failed · next retry ${formatShortDateTime(retryAt, timeZone)}`
    : joinParts('Failed', attempt.eventState === 'success' ? 'delivered in another attempt' : null);

  return (
    <LogEntryCard
      title={formatEventTitle(attempt)}
      details={joinParts(
        formatDateTime(attempt.at, timeZone),
        formatRetryCount(attempt),
        `${formatCount(attempt.durationMs)} ms`,
      )}
      status={getAttemptChip(attempt)}
      note={attempt.state === 'failed' ? failureNote : null}
      onPress={onPress}
    />
  );
}
