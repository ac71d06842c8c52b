import { useSubscriptionQuery } from '../../hooks/useBilling';
import { radii } from '../../theme';
import { formatQuantity, joinParts } from '../../utils/text';
import { AppText, Card, Chip, QueryView, Row, Skeleton } from '../shared';

export function StartingPlanCard() {
  return (
    <QueryView
      query={useSubscriptionQuery()}
      skeleton={<Skeleton height={120} radius={radii.card} />}
      hidesStaleNotice
    >
      {({ plan }) => (
        <Card>
          <Row isSpread wraps>
            <AppText variant="subheading">{`${plan.name} plan`}</AppText>
            <Chip label="Your plan" tone="success" hasDot />
          </Row>
          <AppText>
            {joinParts(
              `${formatQuantity(plan.monthlyDeliveryLimit, 'delivery', 'deliveries')} a month`,
              formatQuantity(plan.apiKeyLimit, 'API key'),
              formatQuantity(plan.webhookLimit, 'webhook'),
            )}
          </AppText>
          <AppText variant="caption" isMuted>
            No payment details needed. Upgrade in Billing whenever you need more.
          </AppText>
        </Card>
      )}
    </QueryView>
  );
}
