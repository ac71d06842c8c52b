import Banknote from 'lucide-react-native/icons/banknote';
import { StyleSheet, View } from 'react-native';

import { ShortfallLabel } from '../../components/cash/ShortfallLabel';
import {
  AppText,
  Card,
  EmptyState,
  ListRow,
  QueryList,
  Screen,
  TopBar,
} from '../../components/shared';
import { useCashDeliveriesQuery } from '../../hooks/useCash';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { CashDelivery } from '../../services/api/generated/endpoints.schemas';
import { spacing } from '../../theme';
import { formatReference } from '../../utils/deliveryLabels';
import { formatMoney, isPositiveAmount } from '../../utils/money';
import { joinParts } from '../../utils/text';
import { formatDateTime } from '../../utils/time';

function CashDeliveryCard({ delivery }: { delivery: CashDelivery }) {
  const navigation = useAppNavigation();
  const { currency, timeZone } = useSession().partner;
  return (
    <Card
      onPress={() => navigation.navigate('DeliveryDetail', { deliveryId: delivery.id })}
      style={styles.card}
    >
      <ListRow
        title={delivery.customerName}
        subtitle={joinParts(
          formatReference(delivery.reference),
          formatDateTime(delivery.completedAt, timeZone),
        )}
        trailing={
          <View style={styles.amount}>
            <AppText variant="subheading">{formatMoney(delivery.collected, currency)}</AppText>
            {isPositiveAmount(delivery.shortfall) && <ShortfallLabel amount={delivery.shortfall} />}
          </View>
        }
      />
    </Card>
  );
}

export function CashDeliveriesScreen() {
  const { holderName, ...scope } = useRouteParams<'CashDeliveries'>();
  const query = useCashDeliveriesQuery(scope);

  return (
    <Screen header={<TopBar title={`Collected by ${holderName}`} />}>
      <QueryList
        query={query}
        items={query.data}
        keyExtractor={delivery => delivery.id}
        renderItem={({ item }) => <CashDeliveryCard delivery={item} />}
        emptyState={
          <EmptyState
            icon={Banknote}
            tone="success"
            title="All settled"
            message="These deliveries are now under History."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  amount: { alignItems: 'flex-end', gap: 2 },
});
