import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useTimeZone } from '../../hooks/useSession';
import { useToggleWebhookMutation } from '../../hooks/useWebhooks';
import type { WebhookDetail } from '../../services/api/generated/endpoints.schemas';
import { spacing } from '../../theme';
import { formatCount, formatQuantity, joinParts } from '../../utils/text';
import { formatDate, formatDateTime, getEpochMs, MINUTE_MS } from '../../utils/time';
import { AppText, Card, Chip, Divider, Notice, Row, SwitchRow } from '../shared';
import { formatEventSelection, getEndpointChip, splitUrl } from './developerLabels';

interface WebhookSummaryProps {
  endpoint: WebhookDetail;
  onReplay: () => void;
}

// The server stops counting here.
const MAX_REPLAYABLE_COUNT = 1000;

function HealthNotice({ endpoint }: Pick<WebhookSummaryProps, 'endpoint'>) {
  const timeZone = useTimeZone();
  if (endpoint.disabledAt) {
    return (
      <Notice
        tone="danger"
        title={`Turned off on ${formatDate(endpoint.disabledAt, timeZone)}`}
        message="It failed for 3 days. Fix your server, turn it back on and replay what it missed."
      />
    );
  }
  if (endpoint.active && endpoint.failingSince) {
    return (
      <Notice
        tone="danger"
        title={`Failing since ${formatDate(endpoint.failingSince, timeZone)}`}
        message="An event used up all its retries. After 3 days without a success, we turn this endpoint off."
      />
    );
  }
  return null;
}

function formatReplayableCount(count: number): string {
  return count >= MAX_REPLAYABLE_COUNT
    ? `${formatCount(count)}+ events`
    : formatQuantity(count, 'event');
}

export function WebhookSummary({ endpoint, onReplay }: WebhookSummaryProps) {
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const now = useNow(MINUTE_MS);
  const toggleMutation = useToggleWebhookMutation(endpoint.id);
  const isActive = toggleMutation.isPending ? toggleMutation.variables : endpoint.active;
  const { previousSecretExpiresAt, replayableCount } = endpoint;

  return (
    <>
      <HealthNotice endpoint={endpoint} />
      <Card style={styles.card}>
        <Row isSpread>
          <AppText variant="subheading" numberOfLines={3} style={styles.host}>
            {splitUrl(endpoint.url).host}
          </AppText>
          <Chip {...getEndpointChip(endpoint)} hasDot />
        </Row>
        <AppText variant="code" selectable numberOfLines={3}>
          {endpoint.url}
        </AppText>
        <AppText variant="caption" isMuted style={styles.selection}>
          {joinParts(
            formatEventSelection(endpoint.events),
            endpoint.includeTestEvents ? 'live and test deliveries' : 'live deliveries only',
          )}
        </AppText>
        <Divider />
        <SwitchRow
          title="Send events"
          subtitle={isActive ? 'As soon as they happen' : 'Missed events are kept for 30 days'}
          value={isActive}
          onChange={value => toggleMutation.mutate(value)}
          isDisabled={!isOnline || toggleMutation.isPending}
        />
      </Card>
      {replayableCount > 0 && (
        <Notice
          tone="warning"
          icon={RotateCcw}
          message={`${formatReplayableCount(replayableCount)} not delivered`}
          actionLabel="Replay"
          onPress={endpoint.active ? onReplay : undefined}
        />
      )}
      {!!previousSecretExpiresAt && getEpochMs(previousSecretExpiresAt) > now && (
        <Notice
          title="Two secrets are signing"
          message={`The old one stops: ${formatDateTime(previousSecretExpiresAt, timeZone)}`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  host: { flex: 1, minWidth: 0 },
  selection: { marginBottom: spacing.xs },
});
