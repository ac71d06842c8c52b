import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCashBalancesQuery } from '../../hooks/useCash';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import type {
  CashBalance,
  CashBalances,
  RiderCashBalance,
} from '../../services/api/generated/endpoints.schemas';
import { spacing } from '../../theme';
import { formatMoney, isPositiveAmount } from '../../utils/money';
import { AppText, Button, EmptyState, QueryList } from '../shared';
import { BalanceCard } from './BalanceCard';
import { SettleSheet } from './SettleSheet';

function listBalances({ items, platform }: CashBalances): (RiderCashBalance | CashBalance)[] {
  const hasPlatformCash = [platform.expected, platform.collected].some(isPositiveAmount);
  return hasPlatformCash ? [...items, platform] : items;
}

export function BalanceList() {
  const navigation = useAppNavigation();
  const { partner } = useSession();
  const query = useCashBalancesQuery();
  const [settlingBalance, setSettlingBalance] = useState<RiderCashBalance | null>(null);

  const total = query.data && query.data.items.length > 0 && (
    <View style={styles.total}>
      <AppText isMuted>Cash with your riders</AppText>
      <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(query.data.outstanding, partner.currency)}
      </AppText>
    </View>
  );

  return (
    <>
      <QueryList
        query={query}
        items={query.data && listBalances(query.data)}
        header={total}
        keyExtractor={balance => ('riderId' in balance ? balance.riderId : 'platform')}
        renderItem={({ item }) => <BalanceCard balance={item} onSettle={setSettlingBalance} />}
        emptyState={
          <EmptyState
            icon={Banknote}
            title="No cash to settle"
            message="Add “Cash to collect” to a delivery. Once it’s delivered, the amount shows here."
          >
            <Button
              label="Create delivery"
              variant="secondary"
              requiresNetwork
              onPress={() => navigation.navigate('DeliveryForm')}
            />
          </EmptyState>
        }
      />
      {settlingBalance && (
        <SettleSheet balance={settlingBalance} onClose={() => setSettlingBalance(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  total: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
