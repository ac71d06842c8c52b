import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/useNow';
import type { WebhookResponse } from '../../services/api/generated/endpoints.schemas';
import { joinParts } from '../../utils/text';
import { MINUTE_MS } from '../../utils/time';
import { AppText, Card, Chip, Row } from '../shared';
import {
  formatAge,
  formatEventSelection,
  getEndpointChip,
  getLastAttempt,
  splitUrl,
} from './developerLabels';

interface WebhookCardProps {
  endpoint: WebhookResponse;
  onPress: () => void;
}

function formatLastAttempt(endpoint: WebhookResponse, nowMs: number): string {
  const attempt = getLastAttempt(endpoint);
  if (!attempt) {
    return 'nothing sent yet';
  }
  return `${attempt.hasSucceeded ? 'delivered' : 'failed'} ${formatAge(attempt.at, nowMs)}`;
}

export function WebhookCard({ endpoint, onPress }: WebhookCardProps) {
  const now = useNow(MINUTE_MS);
  const { host, path } = splitUrl(endpoint.url);

  return (
    <Card onPress={onPress}>
      <Row isSpread>
        <AppText variant="subheading" numberOfLines={1} style={styles.host}>
          {host}
        </AppText>
        <Chip {...getEndpointChip(endpoint)} hasDot />
      </Row>
      <AppText variant="code" numberOfLines={1}>
        {path}
      </AppText>
      <AppText variant="caption" isMuted>
        {joinParts(formatEventSelection(endpoint.events), formatLastAttempt(endpoint, now))}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
