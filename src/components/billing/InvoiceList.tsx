import Receipt from 'lucide-react-native/icons/receipt-text';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useInvoicesQuery, useOpenInvoiceMutation } from '../../hooks/useBilling';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTimeZone } from '../../hooks/useSession';
import type {
  InvoiceResponse,
  InvoiceStatus,
} from '../../services/api/generated/endpoints.schemas';
import { colors, radii, spacing } from '../../theme';
import { formatMoney } from '../../utils/money';
import { formatDate } from '../../utils/time';
import {
  AppText,
  Button,
  Chip,
  ListRow,
  QueryView,
  RowGroup,
  Skeleton,
  type ChipAppearance,
} from '../shared';

const STATUS_CHIPS: Record<InvoiceStatus | 'overdue', ChipAppearance> = {
  open: { label: 'Open', tone: 'warning' },
  overdue: { label: 'Overdue', tone: 'danger' },
  paid: { label: 'Paid', tone: 'success' },
  void: { label: 'Void', tone: 'neutral' },
};
// Below this width at normal text size, the amount and the status no longer fit side by side.
const MIN_INLINE_WIDTH = 385;

interface InvoiceRowProps {
  invoice: Omit<InvoiceResponse, 'hostedUrl'>;
}

export function InvoiceList() {
  const query = useInvoicesQuery();
  return (
    <QueryView
      query={query}
      hidesStaleNotice={!query.error}
      skeleton={<Skeleton height={190} radius={radii.card} />}
    >
      {invoices => (
        <>
          <RowGroup>
            {invoices.map(invoice => (
              <InvoiceRow key={invoice.id} invoice={invoice} />
            ))}
            {invoices.length === 0 && (
              <ListRow
                icon={Receipt}
                tone="neutral"
                title="No invoices yet"
                subtitle="You’ll get one when you upgrade or use platform couriers."
              />
            )}
          </RowGroup>
          {query.hasNextPage && (
            <Button
              label="Show older invoices"
              variant="text"
              requiresNetwork
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

function InvoiceRow({ invoice }: InvoiceRowProps) {
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const openInvoice = useOpenInvoiceMutation();
  const chip = STATUS_CHIPS[invoice.isOverdue ? 'overdue' : invoice.status];
  const amount = formatMoney(invoice.amount, invoice.currency);
  const date =
    invoice.status === 'open'
      ? `Due ${formatDate(invoice.dueAt, timeZone)}`
      : formatDate(invoice.issuedAt, timeZone);

  return (
    <ListRow
      icon={Receipt}
      tone="neutral"
      title={invoice.number}
      subtitle={date}
      accessibilityLabel={`Invoice ${invoice.number}, ${amount}, ${chip.label}, ${date}`}
      onPress={
        isOnline ? () => !openInvoice.isPending && openInvoice.mutate(invoice.id) : undefined
      }
      trailing={
        openInvoice.isPending ? (
          <ActivityIndicator aria-label="Opening" color={colors.textMuted} />
        ) : (
          <View style={width / fontScale < MIN_INLINE_WIDTH ? styles.stacked : styles.inline}>
            <AppText variant="bodyStrong">{amount}</AppText>
            <Chip hasDot {...chip} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { alignItems: 'flex-end', gap: spacing.xs },
});
