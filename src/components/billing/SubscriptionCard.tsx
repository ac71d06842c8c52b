import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useSession';
import type {
  SubscriptionResponse,
  SubscriptionStatus,
} from '../../services/api/generated/endpoints.schemas';
import { colors, spacing, tones } from '../../theme';
import { formatMoney, isPositiveAmount } from '../../utils/money';
import { joinParts } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { AppText, Button, Card, Chip, Row, type ChipAppearance } from '../shared';
import { UsageBar } from './UsageBar';

const STATUS_CHIPS: Record<SubscriptionStatus, ChipAppearance> = {
  trialing: { label: 'Trial', tone: 'info' },
  active: { label: 'Active', tone: 'success' },
  past_due: { label: 'Past due', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

interface SubscriptionCardProps {
  subscription: SubscriptionResponse;
  onChangePlan: () => void;
}

export function SubscriptionCard({ subscription, onChangePlan }: SubscriptionCardProps) {
  const timeZone = useTimeZone();
  const { plan, nextPlan, currency, usedDeliveries, monthlyDeliveryLimit } = subscription;
  const renewalDate = formatDate(subscription.periodEnd, timeZone);
  const terms = isPositiveAmount(plan.price)
    ? joinParts(
        `${formatMoney(plan.price, currency)} a month`,
        `${nextPlan ? 'ends' : 'renews'} ${renewalDate}`,
      )
    : `No monthly fee · resets ${renewalDate}`;

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="caption" isMuted>
          Current plan
        </AppText>
        <Row isSpread wraps>
          <AppText role="heading" variant="title">
            {plan.name}
          </AppText>
          <Chip hasDot {...STATUS_CHIPS[subscription.status]} />
        </Row>
        <AppText isMuted>{terms}</AppText>
      </View>
      <UsageBar
        label="Deliveries"
        usedCount={usedDeliveries}
        limit={monthlyDeliveryLimit}
        color={usedDeliveries >= monthlyDeliveryLimit ? tones.danger.foreground : colors.brand}
      />
      <UsageBar
        label="API keys"
        usedCount={subscription.usedApiKeys}
        limit={subscription.apiKeyLimit}
      />
      <UsageBar
        label="Webhooks"
        usedCount={subscription.usedWebhooks}
        limit={subscription.webhookLimit}
      />
      <Button label="Change plan" requiresNetwork onPress={onChangePlan} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  button: { marginTop: spacing.xs },
});
