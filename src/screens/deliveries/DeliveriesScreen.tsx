import { useCallback } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useDeliveryActions } from '../../components/deliveries/actions/useDeliveryActions';
import { AssigneeFilter } from '../../components/deliveries/AssigneeFilter';
import { DeliveriesEmptyState } from '../../components/deliveries/DeliveriesEmptyState';
import { DeliveriesHeader } from '../../components/deliveries/DeliveriesHeader';
import { DeliveryCard } from '../../components/deliveries/DeliveryCard';
import { DeliveryListSkeleton } from '../../components/deliveries/DeliveryListSkeleton';
import { SelectionBar } from '../../components/deliveries/SelectionBar';
import { SelectionHint } from '../../components/deliveries/SelectionHint';
import { StatusTabs } from '../../components/deliveries/StatusTabs';
import { ReviewQueueBanner } from '../../components/imports/ReviewQueueBanner';
import { Fab, NoResultsState, Notice, QueryList, SectionTitle } from '../../components/shared';
import { useDeliveryList } from '../../hooks/useDeliveryList';
import { useDeliverySelection } from '../../hooks/useDeliverySelection';
import { useHasPermission, useTimeZone } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import { clearDeliveryFilters } from '../../store/deliveryFilters.store';
import { colors, spacing } from '../../theme';
import { getDeliveryTiming } from '../../utils/deliveryTiming';
import { isDeliveryRow, type DeliveryListRow } from '../../utils/deliveryTriage';

export function DeliveriesScreen() {
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const canWrite = useHasPermission('deliveries:write');
  const { query, rows, listKey, feed, activeDeliveries, now, isQueue, isSearching, isFiltered } =
    useDeliveryList();
  const deliveries = rows?.filter(isDeliveryRow) ?? [];
  const { selectedIds, selectedDeliveries, isSelecting, toggleSelection, clearSelection } =
    useDeliverySelection(deliveries);
  const { startAction, savingIds, actionSheet } = useDeliveryActions(clearSelection);
  const openDelivery = useCallback(
    (deliveryId: string) => navigation.navigate('DeliveryDetail', { deliveryId }),
    [navigation],
  );
  const assignableCount = deliveries.filter(({ allowedActions }) =>
    allowedActions.includes('assign'),
  ).length;
  // The empty queue has its own Create button.
  const hasFab = canWrite && !(isQueue && !isFiltered && activeDeliveries?.length === 0);

  const renderRow = ({ item }: { item: DeliveryListRow }) =>
    isDeliveryRow(item) ? (
      <DeliveryCard
        delivery={item}
        {...getDeliveryTiming(item, feed?.positions[item.id], now, timeZone)}
        isSelected={isSelecting ? selectedIds.includes(item.id) : undefined}
        isSaving={savingIds.includes(item.id)}
        onPress={isSelecting ? toggleSelection : openDelivery}
        onLongPress={canWrite && isQueue ? toggleSelection : undefined}
        onAction={startAction}
      />
    ) : (
      <SectionTitle title={item.sectionTitle} />
    );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <DeliveriesHeader />
      <View style={styles.tabs}>
        <StatusTabs activeCount={activeDeliveries?.length} isSearching={isSearching} />
        {isQueue && activeDeliveries && <AssigneeFilter deliveries={activeDeliveries} />}
      </View>
      <QueryList
        key={listKey}
        query={query}
        items={rows}
        renderItem={renderRow}
        keyExtractor={row => row.id}
        getItemType={row => (isDeliveryRow(row) ? 'delivery' : 'title')}
        header={
          isQueue && (
            <>
              <ReviewQueueBanner />
              {feed?.isTruncated && (
                <Notice message="Showing the deliveries that are due first. Search to find a later one." />
              )}
              {assignableCount > 1 && <SelectionHint />}
            </>
          )
        }
        skeleton={<DeliveryListSkeleton />}
        emptyState={
          isFiltered ? <NoResultsState onClear={clearDeliveryFilters} /> : <DeliveriesEmptyState />
        }
        hasFab={hasFab}
        keepsVisibleRows={isQueue}
      />
      {hasFab && !isSelecting && (
        <Fab
          accessibilityLabel="Create delivery"
          onPress={() => navigation.navigate('DeliveryForm')}
        />
      )}
      {isSelecting && (
        <SelectionBar
          deliveries={selectedDeliveries}
          isSendingOut={savingIds.length > 0}
          onAction={startAction}
          onClear={clearSelection}
        />
      )}
      {actionSheet}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  tabs: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
