import ScrollText from 'lucide-react-native/icons/scroll-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState } from 'react';

import { CATEGORY_APPEARANCES } from '../../components/audit/auditActions';
import { AuditEntryCard } from '../../components/audit/AuditEntryCard';
import { AuditEntrySheet } from '../../components/audit/AuditEntrySheet';
import { AuditFilterSheet, EMPTY_AUDIT_FILTERS } from '../../components/audit/AuditFilterSheet';
import {
  EmptyState,
  IconButton,
  NoResultsState,
  PillGroup,
  QueryList,
  Screen,
  SectionTitle,
  TopBar,
  type Option,
} from '../../components/shared';
import { useAuditEntriesQuery } from '../../hooks/useAudit';
import { useTimeZone } from '../../hooks/useSession';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type {
  AuditCategory,
  AuditEntryResponse,
} from '../../services/api/generated/endpoints.schemas';
import { formatDay } from '../../utils/time';

/** A string is the heading of a day. */
type AuditRow = AuditEntryResponse | string;

const CATEGORY_OPTIONS: Option<AuditCategory | 'all'>[] = [
  { value: 'all', label: 'All' },
  ...Object.entries(CATEGORY_APPEARANCES).map(([value, { label }]) => ({
    value: value as AuditCategory,
    label,
  })),
];

function insertDayHeadings(entries: AuditEntryResponse[], timeZone: string): AuditRow[] {
  const days = entries.map(entry => formatDay(entry.at, timeZone));
  return entries.flatMap((entry, index) => {
    const day = days[index];
    return day && day !== days[index - 1] ? [day, entry] : [entry];
  });
}

export function AuditLogScreen() {
  const navigation = useAppNavigation();
  const targetId = useRouteParams<'AuditLog'>()?.targetId;
  const timeZone = useTimeZone();
  const [category, setCategory] = useState<AuditCategory | 'all'>('all');
  const [filters, setFilters] = useState(EMPTY_AUDIT_FILTERS);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [openEntry, setOpenEntry] = useState<AuditEntryResponse | null>(null);
  const query = useAuditEntriesQuery({
    targetId,
    category: category === 'all' ? undefined : category,
    actor: filters.actor || undefined,
    ...filters.range,
  });
  const rows = useMemo(() => insertDayHeadings(query.data ?? [], timeZone), [query.data, timeZone]);
  const filterCount = [filters.actor, filters.range.from].filter(Boolean).length;
  const linkedDeliveryId =
    !targetId && openEntry?.action.startsWith('delivery.') && openEntry.targetId;

  const clearFilters = () => {
    setCategory('all');
    setFilters(EMPTY_AUDIT_FILTERS);
  };
  const openDelivery = (deliveryId: string) => {
    setOpenEntry(null);
    navigation.navigate('DeliveryDetail', { deliveryId });
  };
  const filterButton = (
    <IconButton
      icon={SlidersHorizontal}
      accessibilityLabel="Filters"
      badgeCount={filterCount}
      onPress={() => setIsFilterOpen(true)}
    />
  );

  return (
    <Screen
      header={
        <TopBar
          title={targetId ? 'Audit entries' : 'Audit log'}
          actions={!targetId && filterButton}
        />
      }
    >
      <QueryList
        query={query}
        items={rows}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        getItemType={row => typeof row}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <SectionTitle title={row} />
          ) : (
            <AuditEntryCard entry={row} onPress={() => setOpenEntry(row)} />
          )
        }
        header={
          !targetId && (
            <PillGroup
              accessibilityLabel="Category"
              options={CATEGORY_OPTIONS}
              value={category}
              onChange={setCategory}
            />
          )
        }
        emptyState={
          category !== 'all' || filterCount > 0 ? (
            <NoResultsState message="No entries match these filters." onClear={clearFilters} />
          ) : (
            <EmptyState
              icon={ScrollText}
              title="No entries yet"
              message="Every change is recorded here, with who made it."
            />
          )
        }
      />
      {isFilterOpen && (
        <AuditFilterSheet
          filters={filters}
          onApply={nextFilters => {
            setFilters(nextFilters);
            setIsFilterOpen(false);
          }}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
      {openEntry && (
        <AuditEntrySheet
          entry={openEntry}
          onOpenDelivery={linkedDeliveryId ? () => openDelivery(linkedDeliveryId) : undefined}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </Screen>
  );
}
