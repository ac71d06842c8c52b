import MapPinned from 'lucide-react-native/icons/map-pinned';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useHasPermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import type { DeliveryResponse } from '../../services/api/generated/endpoints.schemas';
import { colors, radii, spacing } from '../../theme';
import { getDelayMs } from '../../utils/deliveryTiming';
import {
  describePositionAge,
  hasRecentPosition,
  needsAssignee,
  type Assignee,
} from '../../utils/liveMap';
import { formatCount, formatQuantity, getFirstName, joinParts } from '../../utils/text';
import { AppText, Avatar, Button, Chip, IconCircle, Row, Touchable } from '../shared';
import { MAX_DELIVERY_MARKER_COUNT } from './liveMapMarkers';

interface OverviewPanelProps {
  deliveries: DeliveryResponse[];
  assignees: Assignee[];
  now: number;
  onSelect: (assigneeId: string) => void;
}

interface AssigneeButtonProps {
  assignee: Assignee;
  now: number;
  onPress: () => void;
}

function EmptyOverview() {
  const navigation = useAppNavigation();
  const canCreate = useHasPermission('deliveries:write');
  return (
    <>
      <Row gap="md">
        <IconCircle icon={MapPinned} />
        <View style={styles.grow}>
          <AppText role="heading" variant="subheading">
            Nothing on the road
          </AppText>
          <AppText isMuted>Deliveries and riders appear here.</AppText>
        </View>
      </Row>
      {canCreate && (
        <Button
          label="Create delivery"
          requiresNetwork
          onPress={() => navigation.navigate('DeliveryForm', {})}
        />
      )}
    </>
  );
}

function AssigneeButton({ assignee, now, onPress }: AssigneeButtonProps) {
  const { name, isCourier, deliveries } = assignee;
  const positionAge = describePositionAge(assignee, now);
  const load = deliveries.length > 0 ? formatQuantity(deliveries.length, 'stop') : 'Free';
  return (
    <Touchable
      aria-label={`Show ${name}, ${load}, ${positionAge}`}
      onPress={onPress}
      style={styles.assignee}
    >
      <Avatar
        name={name}
        size={36}
        tone={hasRecentPosition(assignee, now) ? 'accent' : 'neutral'}
      />
      <View>
        <AppText variant="bodyStrong">
          {joinParts(getFirstName(name), isCourier && 'courier')}
        </AppText>
        <AppText variant="caption" isMuted>
          {joinParts(load, positionAge)}
        </AppText>
      </View>
    </Touchable>
  );
}

export function OverviewPanel({ deliveries, assignees, now, onSelect }: OverviewPanelProps) {
  if (deliveries.length === 0 && assignees.length === 0) {
    return <EmptyOverview />;
  }
  const lateCount = deliveries.filter(delivery => getDelayMs(delivery, now) > 0).length;
  const unassignedCount = deliveries.filter(delivery => needsAssignee(delivery, now)).length;

  return (
    <>
      <Row wraps>
        <AppText role="heading" variant="heading" style={styles.title}>
          {formatCount(deliveries.length)} active
        </AppText>
        {lateCount > 0 && <Chip hasDot label={`${lateCount} late`} tone="danger" />}
        {unassignedCount > 0 && <Chip hasDot tone="info" label={`${unassignedCount} unassigned`} />}
      </Row>
      {deliveries.length > MAX_DELIVERY_MARKER_COUNT && (
        <AppText isMuted>The map shows the {MAX_DELIVERY_MARKER_COUNT} due first.</AppText>
      )}
      {assignees.length === 0 ? (
        <AppText isMuted>Riders appear here once they start a shift from their link.</AppText>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.assignees}
        >
          {assignees.map(assignee => (
            <AssigneeButton
              key={assignee.id}
              assignee={assignee}
              now={now}
              onPress={() => onSelect(assignee.id)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  title: { flexGrow: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  assignees: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  assignee: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
});
