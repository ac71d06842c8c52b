import type { DeliveryResponse } from '../../services/api/generated/endpoints.schemas';
import {
  ALL_ASSIGNEES,
  UNASSIGNED,
  useDeliveryFiltersStore,
} from '../../store/deliveryFilters.store';
import { getRiderLoads, matchesAssignee } from '../../utils/deliveryTriage';
import { getFirstName } from '../../utils/text';
import { PillGroup } from '../shared';

/** Narrows the queue to the unassigned deliveries or to one rider's. Hidden with nothing to choose. */
export function AssigneeFilter({ deliveries }: { deliveries: DeliveryResponse[] }) {
  const assignee = useDeliveryFiltersStore(state => state.assignee);
  const unassignedCount = deliveries.filter(delivery =>
    matchesAssignee(delivery, UNASSIGNED),
  ).length;
  const riderLoads = getRiderLoads(deliveries);
  const firstNames = riderLoads.map(({ name }) => getFirstName(name));
  const areFirstNamesUnique = new Set(firstNames).size === firstNames.length;
  // Independent of who has them, since a row that appears with an assignment shifts every card.
  const hasChoice =
    deliveries.length > 1 && deliveries.some(({ fulfilledBy }) => fulfilledBy === 'self');
  if (!hasChoice && assignee === ALL_ASSIGNEES) {
    return null;
  }

  const options = [
    { value: ALL_ASSIGNEES, label: 'Everyone' },
    { value: UNASSIGNED, label: `Unassigned ${unassignedCount}` },
    ...riderLoads.map(({ riderId, name, deliveryCount }) => ({
      value: riderId,
      label: `${areFirstNamesUnique ? getFirstName(name) : name} ${deliveryCount}`,
    })),
  ];
  return (
    <PillGroup
      isCompact
      accessibilityLabel="Rider"
      options={options}
      value={assignee}
      onChange={value => useDeliveryFiltersStore.setState({ assignee: value })}
    />
  );
}
