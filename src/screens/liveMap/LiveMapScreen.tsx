import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AssigneePanel } from '../../components/liveMap/AssigneePanel';
import { DeliveryPanel } from '../../components/liveMap/DeliveryPanel';
import { LiveMapLayout } from '../../components/liveMap/LiveMapLayout';
import { buildMarkers } from '../../components/liveMap/liveMapMarkers';
import { OverviewPanel } from '../../components/liveMap/OverviewPanel';
import { QueryFallback, Screen, Skeleton, StaleNotice, TopBar } from '../../components/shared';
import { useDeliveryFeedQuery } from '../../hooks/useDeliveries';
import { useLocationsQuery } from '../../hooks/useLocations';
import { useNow } from '../../hooks/useNow';
import { useRidersQuery } from '../../hooks/useRiders';
import { getActiveDeliveries } from '../../services/query/deliveryFeed';
import { radii, spacing } from '../../theme';
import { getAssigneeId, getRemainingRoute, listAssignees } from '../../utils/liveMap';

const AGE_REFRESH_MS = 5000;

function LiveMapSkeleton() {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.skeleton}>
      <Skeleton height={height * 0.6} radius={radii.card} />
      <Skeleton width={140} height={24} />
      <Skeleton height={52} radius={radii.round} />
    </View>
  );
}

export function LiveMapScreen() {
  const feedQuery = useDeliveryFeedQuery();
  const ridersQuery = useRidersQuery({ isPolling: useIsFocused() });
  const locations = useLocationsQuery().data;
  const now = useNow(AGE_REFRESH_MS);
  // The count lets a repeated choice move the map back after the user has panned it.
  const [selection, setSelection] = useState({ id: null as string | null, count: 0 });
  const selectById = (id: string | null) => setSelection({ id, count: selection.count + 1 });
  const showAll = () => selectById(null);

  const feed = feedQuery.data;
  if (!feed) {
    return (
      <Screen header={<TopBar title="Live map" />}>
        <QueryFallback query={feedQuery} skeleton={<LiveMapSkeleton />} />
      </Screen>
    );
  }

  const deliveries = getActiveDeliveries(feed);
  const assignees = listAssignees(deliveries, feed.positions, ridersQuery.data ?? []);
  const delivery = deliveries.find(({ id }) => id === selection.id);
  const assigneeId = delivery ? getAssigneeId(delivery) : selection.id;
  const assignee = assignees.find(({ id }) => id === assigneeId);
  const selectedDeliveries = delivery ? [delivery] : (assignee?.deliveries ?? []);
  const route = getRemainingRoute(selectedDeliveries, assignee?.position);
  const markers = buildMarkers({
    locations: locations ?? [],
    deliveries,
    assignees,
    selectedIds: [assignee?.id, ...selectedDeliveries.map(({ id }) => id)],
    now,
    onSelect: selectById,
  });
  const focus = {
    key: [selection.count, !!locations, !!ridersQuery.data].join(),
    points: route.length > 0 ? route : markers,
  };

  return (
    <LiveMapLayout markers={markers} line={route} focus={focus} onShowAll={showAll}>
      <StaleNotice query={ridersQuery.error && !feedQuery.error ? ridersQuery : feedQuery} />
      {delivery ? (
        <DeliveryPanel
          delivery={delivery}
          position={feed.positions[delivery.id]}
          assignee={assignee}
          now={now}
          onClose={showAll}
        />
      ) : assignee ? (
        <AssigneePanel assignee={assignee} now={now} onClose={showAll} />
      ) : (
        <OverviewPanel
          deliveries={deliveries}
          assignees={assignees}
          now={now}
          onSelect={selectById}
        />
      )}
    </LiveMapLayout>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
