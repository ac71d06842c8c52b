import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BalanceList } from '../../components/cash/BalanceList';
import { SettlementList } from '../../components/cash/SettlementList';
import { IconButton, Screen, SegmentedControl, TopBar, type Option } from '../../components/shared';
import { useExportCashMutation } from '../../hooks/useCash';
import { spacing } from '../../theme';

type Section = 'balances' | 'history';

const SECTIONS: Option<Section>[] = [
  { value: 'balances', label: 'Balances' },
  { value: 'history', label: 'History' },
];

export function CashScreen() {
  const [section, setSection] = useState<Section>('balances');
  const exportMutation = useExportCashMutation();

  const exportButton = (
    <IconButton
      icon={Download}
      accessibilityLabel="Export settlements"
      requiresNetwork
      isLoading={exportMutation.isPending}
      onPress={() => exportMutation.mutate()}
    />
  );

  return (
    <Screen header={<TopBar title="Cash" actions={exportButton} />}>
      <View style={styles.sections}>
        <SegmentedControl
          accessibilityLabel="Section"
          options={SECTIONS}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'balances' ? (
        <BalanceList />
      ) : (
        <SettlementList onShowBalances={() => setSection('balances')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
