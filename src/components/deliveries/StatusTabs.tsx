import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { StatusGroup } from '../../services/api/generated/endpoints.schemas';
import { useDeliveryFiltersStore } from '../../store/deliveryFilters.store';
import { spacing } from '../../theme';
import { AppText, PillGroup, type Option } from '../shared';

interface StatusTabsProps {
  activeCount: number | undefined;
  isSearching: boolean;
}

export function StatusTabs({ activeCount, isSearching }: StatusTabsProps) {
  const statusGroup = useDeliveryFiltersStore(state => state.statusGroup);
  const isOnline = useIsOnline();
  if (isSearching) {
    return (
      <AppText variant="bodyStrong" isMuted style={styles.scope}>
        {isOnline ? 'Results in all deliveries' : 'Results in active deliveries'}
      </AppText>
    );
  }

  const options: Option<StatusGroup>[] = [
    { value: 'active', label: activeCount ? `Active ${activeCount}` : 'Active' },
    { value: 'completed', label: 'Completed' },
    { value: 'failed_cancelled', label: 'Failed / Cancelled' },
  ];
  return (
    <PillGroup
      accessibilityLabel="Status"
      options={options}
      value={statusGroup}
      onChange={value => useDeliveryFiltersStore.setState({ statusGroup: value })}
    />
  );
}

const styles = StyleSheet.create({
  scope: { paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
});
