import { StyleSheet } from 'react-native';

import { useSession } from '../../../hooks/useSession';
import type { CsvRowPreview } from '../../../services/api/generated/endpoints.schemas';
import { formatMoney } from '../../../utils/money';
import { formatPhone } from '../../../utils/phone';
import { joinParts } from '../../../utils/text';
import { formatShortDateTime } from '../../../utils/time';
import { ReferenceBadge } from '../../deliveries/ReferenceBadge';
import { AppText, Card, Chip, Row } from '../../shared';
import { SKIP_REASON_LABELS } from '../orderLabels';
import { OrderSummary } from '../OrderSummary';
import { RESULT_APPEARANCES } from './csvLabels';

export function CsvRowCard({ row }: { row: CsvRowPreview }) {
  const { partner } = useSession();
  const { draft } = row;
  const { label, tone } = RESULT_APPEARANCES[row.result];
  const skipLabel =
    row.result === 'skipped' && row.skipReason && SKIP_REASON_LABELS[row.skipReason];
  const hasOwnCurrency = (draft.codCurrency ?? partner.currency) === partner.currency;
  const details = joinParts(
    formatPhone(draft.customerPhone),
    hasOwnCurrency && draft.codAmount && `Cash ${formatMoney(draft.codAmount, partner.currency)}`,
    draft.scheduledAt && formatShortDateTime(draft.scheduledAt, partner.timeZone),
  );

  return (
    <Card>
      <Row>
        {!!draft.reference && <ReferenceBadge reference={draft.reference} />}
        <AppText variant="caption" isMuted style={styles.rowNumber}>
          Row {row.rowNumber}
        </AppText>
        <Chip hasDot tone={tone} label={skipLabel || label} />
      </Row>
      <OrderSummary draft={draft} issues={row.issues} details={details} />
    </Card>
  );
}

const styles = StyleSheet.create({
  rowNumber: { flexGrow: 1 },
});
