import Check from 'lucide-react-native/icons/check';
import Truck from 'lucide-react-native/icons/truck';
import { StyleSheet } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import type { CashBalance, RiderCashBalance } from '../../services/api/generated/endpoints.schemas';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/money';
import { formatQuantity } from '../../utils/text';
import { AppText, Avatar, Button, Card, Chip, IconCircle, ListRow } from '../shared';
import { CashFigures } from './CashFigures';

interface BalanceCardProps {
  /** A balance without a rider is that of the platform's couriers. */
  balance: RiderCashBalance | CashBalance;
  onSettle: (balance: RiderCashBalance) => void;
}

export function BalanceCard({ balance, onSettle }: BalanceCardProps) {
  const navigation = useAppNavigation();
  const { partner } = useSession();
  const rider = 'riderId' in balance ? balance : null;
  const holderName = rider?.riderName ?? 'Dropline couriers';
  const isSettled = balance.unsettledCount === 0;
  const outstanding = formatMoney(balance.outstanding, partner.currency);
  const deliveryCount = formatQuantity(balance.unsettledCount, 'delivery', 'deliveries');

  const openDeliveries = () =>
    navigation.navigate('CashDeliveries', { holderName, riderId: rider?.riderId ?? null });

  return (
    <Card style={styles.card}>
      <ListRow
        title={holderName}
        subtitle={isSettled ? 'Holds no cash' : `Holds ${outstanding} from ${deliveryCount}`}
        leading={rider ? <Avatar name={holderName} /> : <IconCircle icon={Truck} tone="info" />}
        trailing={isSettled ? <Chip tone="success" icon={Check} label="Settled" /> : undefined}
        onPress={isSettled ? undefined : openDeliveries}
      />
      <CashFigures amounts={balance} />
      {rider && !isSettled && (
        <Button
          label={`Settle ${outstanding}`}
          accessibilityLabel={`Settle ${outstanding} with ${holderName}`}
          variant="secondary"
          size="small"
          requiresNetwork
          onPress={() => onSettle(rider)}
        />
      )}
      {!rider && !isSettled && (
        <AppText variant="caption" isMuted>
          Dropline pays this to you and records it here.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
});
