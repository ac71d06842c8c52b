import { useState, type ReactNode } from 'react';

import { useWebhookAttemptsQuery } from '../../hooks/useWebhooks';
import type { WebhookAttemptResponse } from '../../services/api/generated/endpoints.schemas';
import { AppText, Card, NoResultsState, PillGroup, QueryList, SectionTitle } from '../shared';
import { AttemptCard } from './AttemptCard';
import { CardListSkeleton } from './CardListSkeleton';
import { OUTCOME_FILTER_OPTIONS, type OutcomeFilter } from './developerLabels';

interface AttemptListProps {
  endpointId: string;
  header: ReactNode;
  onSelect: (attempt: WebhookAttemptResponse) => void;
}

export function AttemptList({ endpointId, header, onSelect }: AttemptListProps) {
  const [filter, setFilter] = useState<OutcomeFilter>('all');
  const query = useWebhookAttemptsQuery(endpointId, filter === 'all' ? undefined : filter);

  return (
    <QueryList
      query={query}
      items={query.data}
      keyExtractor={attempt => attempt.id}
      renderItem={({ item }) => <AttemptCard attempt={item} onPress={() => onSelect(item)} />}
      header={
        <>
          {header}
          <SectionTitle title="Attempts" />
          {(filter !== 'all' || query.data?.length !== 0) && (
            <PillGroup
              accessibilityLabel="Outcome"
              options={OUTCOME_FILTER_OPTIONS}
              value={filter}
              onChange={setFilter}
              wraps
            />
          )}
        </>
      }
      skeleton={<CardListSkeleton />}
      emptyState={
        filter === 'all' ? (
          <Card>
            <AppText variant="bodyStrong">Nothing sent yet</AppText>
            <AppText isMuted>
              Send a test event to check that your server answers. Each attempt shows up here.
            </AppText>
          </Card>
        ) : (
          <NoResultsState message="No attempt has this outcome." onClear={() => setFilter('all')} />
        )
      }
    />
  );
}
