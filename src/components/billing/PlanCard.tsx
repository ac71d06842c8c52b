import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTimeZone } from '../../hooks/useSession';
import type {
  PlanOption,
  SubscriptionResponse,
} from '../../services/api/generated/endpoints.schemas';
import { colors, spacing } from '../../theme';
import { formatMoney } from '../../utils/money';
import { formatCount, formatQuantity } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { AppText, Button, Card, Chip, Row } from '../shared';

interface PlanCardProps {
  plan: PlanOption;
  subscription: SubscriptionResponse;
  /** Gives the card the screen's one primary button. */
  isSuggested: boolean;
  onChoose: () => void;
}

export function PlanCard({ plan, subscription, isSuggested, onChoose }: PlanCardProps) {
  const timeZone = useTimeZone();
  const isNarrow = useIsNarrowWindow();
  const isCurrent = plan.change === 'none';
  const isScheduled = plan.id === subscription.nextPlan?.id;
  const allowances = [
    `${formatCount(plan.monthlyDeliveryLimit)} deliveries a month`,
    `${formatQuantity(plan.apiKeyLimit, 'API key')} and ${formatQuantity(plan.webhookLimit, 'webhook')}`,
  ];

  return (
    <Card style={[styles.card, isCurrent && styles.currentCard]}>
      <Row isSpread wraps>
        <Row style={isNarrow && styles.fullWidth}>
          <AppText role="heading" variant="heading">
            {plan.name}
          </AppText>
          {isCurrent && <Chip label="Current" tone="accent" />}
          {isScheduled && (
            <Chip label={`From ${formatDate(subscription.periodEnd, timeZone)}`} tone="info" />
          )}
        </Row>
        <AppText isMuted>
          <AppText variant="heading">
            {formatMoney(plan.price, subscription.currency, { omitZeroCents: true })}
          </AppText>
          {' / month'}
        </AppText>
      </Row>
      <View style={styles.allowances}>
        {allowances.map(allowance => (
          <Row key={allowance}>
            <Check size={16} color={colors.brand} />
            <AppText style={styles.allowance}>{allowance}</AppText>
          </Row>
        ))}
      </View>
      {plan.change === 'upgrade' && (
        <Button
          label={`Upgrade to ${plan.name}`}
          variant={isSuggested ? 'primary' : 'secondary'}
          size="small"
          requiresNetwork
          isDisabled={subscription.status === 'past_due'}
          onPress={onChoose}
        />
      )}
      {plan.change === 'downgrade' && !isScheduled && (
        <Button
          label={`Downgrade to ${plan.name}`}
          variant="neutral"
          size="small"
          requiresNetwork
          onPress={onChoose}
        />
      )}
      {isCurrent && !!subscription.nextPlan && (
        <Button
          label={`Stay on ${plan.name}`}
          variant="secondary"
          size="small"
          requiresNetwork
          onPress={onChoose}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  currentCard: { borderColor: colors.brand },
  fullWidth: { width: '100%' },
  allowances: { gap: spacing.xs },
  allowance: { flex: 1 },
});
