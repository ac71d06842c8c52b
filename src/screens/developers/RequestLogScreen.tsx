import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';

import { ApiRequestSheet } from '../../components/developers/ApiRequestSheet';
import { CardListSkeleton } from '../../components/developers/CardListSkeleton';
import {
  formatKeyPrefix,
  getRequestChip,
  OUTCOME_FILTER_OPTIONS,
  type OutcomeFilter,
} from '../../components/developers/developerLabels';
import { LogEntryCard } from '../../components/developers/LogEntryCard';
import {
  Button,
  EmptyState,
  NoResultsState,
  PillGroup,
  QueryList,
  Screen,
  TopBar,
} from '../../components/shared';
import { useApiRequestsQuery } from '../../hooks/useApiKeys';
import { useTimeZone } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import type { ApiRequestResponse } from '../../services/api/generated/endpoints.schemas';
import { joinParts } from '../../utils/text';
import { formatDateTime } from '../../utils/time';

function matchesFilter({ errorCode }: ApiRequestResponse, filter: OutcomeFilter): boolean {
  return filter === 'all' || filter === (errorCode ? 'failed' : 'success');
}

export function RequestLogScreen() {
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const query = useApiRequestsQuery();
  const [filter, setFilter] = useState<OutcomeFilter>('all');
  const [selectedRequest, setSelectedRequest] = useState<ApiRequestResponse | null>(null);
  const hasRequests = !!query.data?.length;

  const emptyState = hasRequests ? (
    <NoResultsState
      message="No recent request has this outcome."
      onClear={() => setFilter('all')}
    />
  ) : (
    <EmptyState
      icon={ScrollText}
      title="No requests yet"
      message="Every call made with one of your keys shows up here within seconds."
    >
      <Button
        label="Get a sample request"
        variant="secondary"
        onPress={() => navigation.navigate('IntegrationGuide', { guideId: 'pos' })}
      />
    </EmptyState>
  );

  return (
    <Screen header={<TopBar title="Request log" />}>
      <QueryList
        query={query}
        items={query.data?.filter(request => matchesFilter(request, filter))}
        keyExtractor={request => request.id}
        renderItem={({ item }) => (
          <LogEntryCard
            title={`${item.method} ${item.path}`}
            details={joinParts(
              formatDateTime(item.at, timeZone),
              formatKeyPrefix(item.keyEnv, item.keyPrefix),
            )}
            status={getRequestChip(item)}
            note={item.errorCode}
            onPress={() => setSelectedRequest(item)}
          />
        )}
        header={
          hasRequests && (
            <PillGroup
              accessibilityLabel="Outcome"
              options={OUTCOME_FILTER_OPTIONS}
              value={filter}
              onChange={setFilter}
              wraps
            />
          )
        }
        skeleton={<CardListSkeleton />}
        emptyState={emptyState}
      />
      {selectedRequest && (
        <ApiRequestSheet request={selectedRequest} onClose={() => setSelectedRequest(null)} />
      )}
    </Screen>
  );
}
