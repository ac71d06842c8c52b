import { StyleSheet } from 'react-native';

import { useRestoreOrderMutation } from '../../hooks/useOrderImports';
import { useAppNavigation } from '../../navigation/hooks';
import type { OrderImportResponse } from '../../services/api/generated/endpoints.schemas';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/text';
import { formatRelativeTime } from '../../utils/time';
import { ReferenceBadge } from '../deliveries/ReferenceBadge';
import { AppText, Button, Card, Chip, Row } from '../shared';
import { REVIEW_REASON_LABELS } from './orderLabels';
import { OrderSummary } from './OrderSummary';

interface ReviewOrderCardProps {
  order: OrderImportResponse;
  onDismiss: (order: OrderImportResponse) => void;
}

export function getOrderName({ draft }: OrderImportResponse): string {
  return draft.reference || draft.customerName || 'this order';
}

function getFixLabel({ issues }: OrderImportResponse): string {
  const [issue] = issues;
  return issue && issues.length === 1 ? REVIEW_REASON_LABELS[issue.reason].action : 'Fix order';
}

function RestoreButton({ order }: { order: OrderImportResponse }) {
  const restoreMutation = useRestoreOrderMutation();
  return (
    <Button
      label="Put back"
      accessibilityLabel={`Put back ${getOrderName(order)}`}
      variant="secondary"
      size="small"
      requiresNetwork
      isLoading={restoreMutation.isPending}
      onPress={() => restoreMutation.mutate(order.id)}
    />
  );
}

export function ReviewOrderCard({ order, onDismiss }: ReviewOrderCardProps) {
  const navigation = useAppNavigation();
  const isDismissed = order.state === 'dismissed';
  const fixLabel = getFixLabel(order);

  return (
    <Card style={styles.card}>
      <Row>
        {!!order.draft.reference && <ReferenceBadge reference={order.draft.reference} />}
        {order.isTest && <Chip tone="warning" label="Test" />}
        <AppText variant="caption" isMuted align="right" numberOfLines={1} style={styles.fill}>
          {formatRelativeTime(order.createdAt)}
        </AppText>
      </Row>
      <OrderSummary
        draft={order.draft}
        issues={order.issues}
        details={joinParts(order.sourceName, !!order.rowNumber && `row ${order.rowNumber}`)}
        isMuted={isDismissed}
      />
      {isDismissed ? (
        <RestoreButton order={order} />
      ) : (
        <Row>
          <Button
            label="Dismiss"
            accessibilityLabel={`Dismiss ${getOrderName(order)}`}
            variant="neutral"
            size="small"
            requiresNetwork
            onPress={() => onDismiss(order)}
          />
          <Button
            label={fixLabel}
            accessibilityLabel={`${fixLabel} for ${getOrderName(order)}`}
            variant="secondary"
            size="small"
            requiresNetwork
            style={styles.fill}
            onPress={() => navigation.navigate('DeliveryForm', { orderImportId: order.id })}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  fill: { flex: 1 },
});
