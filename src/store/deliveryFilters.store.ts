import { create } from 'zustand';

import type {
  DeliveryMode,
  DeliveryResponse,
  DeliverySource,
  StatusGroup,
} from '../services/api/generated/endpoints.schemas';
import { resetOnSignOut } from './session.store';

export const ALL_ASSIGNEES = 'all';
export const UNASSIGNED = 'unassigned';

export interface DeliveryFilters {
  mode: DeliveryMode | null;
  source: DeliverySource | null;
  /** Local dates of creation, both inclusive. */
  from: string | null;
  to: string | null;
  isTest: boolean;
}

interface DeliveryListState {
  statusGroup: StatusGroup;
  searchText: string;
  /** ALL_ASSIGNEES, UNASSIGNED or a rider's id. It narrows only the Active tab. */
  assignee: string;
  filters: DeliveryFilters;
}

export const EMPTY_FILTERS: DeliveryFilters = {
  mode: null,
  source: null,
  from: null,
  to: null,
  isTest: false,
};

export const useDeliveryFiltersStore = create<DeliveryListState>(() => ({
  statusGroup: 'active',
  searchText: '',
  assignee: ALL_ASSIGNEES,
  filters: EMPTY_FILTERS,
}));

resetOnSignOut(useDeliveryFiltersStore);

export function clearDeliveryFilters(): void {
  useDeliveryFiltersStore.setState({
    searchText: '',
    assignee: ALL_ASSIGNEES,
    filters: EMPTY_FILTERS,
  });
}

/** Leaves the tab, search or rider pill that would hide a delivery that was just created. */
export function revealInQueue({ riderId }: DeliveryResponse): void {
  useDeliveryFiltersStore.setState(({ assignee }) => ({
    statusGroup: 'active',
    searchText: '',
    assignee: assignee === (riderId ?? UNASSIGNED) ? assignee : ALL_ASSIGNEES,
  }));
}

export function countFilters({ mode, source, from, to, isTest }: DeliveryFilters): number {
  return [mode, source, from ?? to, isTest].filter(Boolean).length;
}
