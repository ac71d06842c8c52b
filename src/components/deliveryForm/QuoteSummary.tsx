import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useSession';
import { hasErrorStatus } from '../../services/api/apiError';
import type { Quote } from '../../services/api/generated/endpoints.schemas';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/money';
import { formatDistance } from '../../utils/text';
import { formatShortDateTime } from '../../utils/time';
import { AppText, Notice, Row, Skeleton } from '../shared';

interface QuoteSummaryProps {
  query: UseQueryResult<Quote>;
  showsFee: boolean;
  /** The time already promised, which an edit keeps unless it changes the route or schedule. */
  promisedEtaAt: string | undefined;
}

interface FigureProps {
  label: string;
  /** Undefined while it loads. */
  value: string | undefined;
  isTrailing?: boolean;
}

function Figure({ label, value, isTrailing = false }: FigureProps) {
  return (
    <View style={[styles.figure, isTrailing && styles.trailingFigure]}>
      <AppText variant="caption" isMuted>
        {label}
      </AppText>
      {value ? (
        <AppText variant="subheading">{value}</AppText>
      ) : (
        <Skeleton width={64} height={22} />
      )}
    </View>
  );
}

export function QuoteSummary({ query, showsFee, promisedEtaAt }: QuoteSummaryProps) {
  const timeZone = useTimeZone();
  const { data: quote, error, isFetching } = query;

  if (!quote && !isFetching) {
    // A 422 is about a field, and appears beside it.
    return error && showsFee && !hasErrorStatus(error, 422) ? (
      <Notice
        tone="warning"
        message="Couldn’t get the platform fee."
        actionLabel="Retry"
        onPress={() => void query.refetch()}
      />
    ) : null;
  }
  return (
    <Row isSpread style={styles.summary}>
      {showsFee ? (
        <Figure label="Platform fee" value={quote && formatMoney(quote.fee, quote.currency)} />
      ) : (
        <Figure label="Distance" value={quote && formatDistance(quote.distanceKm)} />
      )}
      <Figure
        label="Arrives by"
        value={quote && formatShortDateTime(promisedEtaAt ?? quote.etaAt, timeZone)}
        isTrailing
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  figure: { flexShrink: 1, gap: 2 },
  trailingFigure: { alignItems: 'flex-end' },
});
