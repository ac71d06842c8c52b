import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Truck from 'lucide-react-native/icons/truck';
import { StyleSheet } from 'react-native';

import { useCashSettlementsQuery } from '../../hooks/useCash';
import { useTimeZone } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import type { CashSettlementResponse } from '../../services/api/generated/endpoints.schemas';
import { colors, spacing } from '../../theme';
import { formatQuantity, joinParts } from '../../utils/text';
import { formatDateTime } from '../../utils/time';
import {
  AppText,
  Avatar,
  Button,
  Card,
  EmptyState,
  IconCircle,
  ListRow,
  QueryList,
} from '../shared';
import { CashFigures } from './CashFigures';

function SettlementCard({ settlement }: { settlement: CashSettlementResponse }) {
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const { id: settlementId, holderName, riderId, note } = settlement;

  return (
    <Card
      onPress={() => navigation.navigate('CashDeliveries', { holderName, settlementId })}
      style={styles.card}
    >
      <ListRow
        title={holderName}
        subtitle={joinParts(
          formatDateTime(settlement.settledAt, timeZone),
          formatQuantity(settlement.deliveryCount, 'delivery', 'deliveries'),
        )}
        leading={riderId ? <Avatar name={holderName} /> : <IconCircle icon={Truck} tone="info" />}
        trailing={<ChevronRight size={18} color={colors.textMuted} />}
      />
      <CashFigures amounts={settlement} />
      {note !== '' && <AppText>{note}</AppText>}
      <AppText variant="caption" isMuted>
        Recorded by {settlement.settledBy}
      </AppText>
    </Card>
  );
}

export function SettlementList({ onShowBalances }: { onShowBalances: () => void }) {
  const query = useCashSettlementsQuery();
  return (
    <QueryList
      query={query}
      items={query.data}
      keyExtractor={settlement => settlement.id}
      renderItem={({ item }) => <SettlementCard settlement={item} />}
      emptyState={
        <EmptyState
          icon={HandCoins}
          title="No settlements yet"
          message="When a rider hands in cash, tap Settle under Balances. Each handover is kept here."
        >
          <Button label="See balances" variant="secondary" onPress={onShowBalances} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
});
