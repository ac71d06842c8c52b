import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useTimeZone } from '../../hooks/useSession';
import type { ApiKeyResponse } from '../../services/api/generated/endpoints.schemas';
import { joinParts } from '../../utils/text';
import { formatDate, MINUTE_MS } from '../../utils/time';
import { AppText, Card, Chip, Row } from '../shared';
import { ENV_CHIPS, formatAge, formatKeyPrefix } from './developerLabels';

interface ApiKeyCardProps {
  apiKey: ApiKeyResponse;
  onPress: () => void;
}

export function ApiKeyCard({ apiKey, onPress }: ApiKeyCardProps) {
  const timeZone = useTimeZone();
  const now = useNow(MINUTE_MS);
  const { name, env, prefix, createdAt, lastUsedAt, revokedAt } = apiKey;
  const isRevoked = revokedAt !== null;
  const lastUse = lastUsedAt ? `last used ${formatAge(lastUsedAt, now)}` : 'never used';

  return (
    <Card onPress={isRevoked ? undefined : onPress}>
      <Row isSpread>
        <AppText variant="subheading" isMuted={isRevoked} numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        {isRevoked ? <Chip label="Revoked" /> : <Chip {...ENV_CHIPS[env]} />}
      </Row>
      <AppText variant="code" isMuted={isRevoked} numberOfLines={1} ellipsizeMode="clip">
        {formatKeyPrefix(env, prefix)}••••••••
      </AppText>
      <AppText variant="caption" isMuted>
        {joinParts(
          `Created ${formatDate(createdAt, timeZone)}`,
          revokedAt ? `revoked ${formatDate(revokedAt, timeZone)}` : lastUse,
        )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
