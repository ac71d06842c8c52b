import { useFocusEffect } from '@react-navigation/native';
import Webhook from 'lucide-react-native/icons/webhook';
import { useCallback } from 'react';

import { useWebhooksQuery } from '../../hooks/useWebhooks';
import { useAppNavigation } from '../../navigation/hooks';
import { Button, EmptyState, QueryList } from '../shared';
import { CardListSkeleton } from './CardListSkeleton';
import { PlanUsage } from './PlanUsage';
import { WebhookCard } from './WebhookCard';

interface WebhooksPaneProps {
  onCreate: () => void;
}

export function WebhooksPane({ onCreate }: WebhooksPaneProps) {
  const navigation = useAppNavigation();
  const query = useWebhooksQuery();
  const { data: page, refetch } = query;

  // An endpoint's health changes without any write from the app.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (
    <QueryList
      query={query}
      items={page?.items}
      keyExtractor={endpoint => endpoint.id}
      renderItem={({ item }) => (
        <WebhookCard
          endpoint={item}
          onPress={() => navigation.navigate('WebhookDetail', { endpointId: item.id })}
        />
      )}
      header={
        !!page?.items.length && (
          <PlanUsage usedCount={page.endpointCount} limit={page.endpointLimit} noun="endpoint" />
        )
      }
      skeleton={<CardListSkeleton />}
      emptyState={
        <EmptyState
          icon={Webhook}
          title="No webhooks yet"
          message="Your systems hear about every status change as it happens."
        >
          <Button label="Add your first endpoint" onPress={onCreate} requiresNetwork />
        </EmptyState>
      }
    />
  );
}
