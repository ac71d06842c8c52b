import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';

import { useApiKeysQuery } from '../../hooks/useApiKeys';
import type { ApiKeyResponse } from '../../services/api/generated/endpoints.schemas';
import { Button, EmptyState, QueryList } from '../shared';
import { ApiKeyCard } from './ApiKeyCard';
import { ApiKeySheet } from './ApiKeySheet';
import { CardListSkeleton } from './CardListSkeleton';
import { PlanUsage } from './PlanUsage';

interface ApiKeysPaneProps {
  onCreate: () => void;
}

function sortActiveFirst(keys: readonly ApiKeyResponse[]): ApiKeyResponse[] {
  return [...keys.filter(key => !key.revokedAt), ...keys.filter(key => key.revokedAt)];
}

export function ApiKeysPane({ onCreate }: ApiKeysPaneProps) {
  const query = useApiKeysQuery();
  const [selectedKey, setSelectedKey] = useState<ApiKeyResponse | null>(null);
  const page = query.data;

  return (
    <>
      <QueryList
        query={query}
        items={page && sortActiveFirst(page.items)}
        keyExtractor={key => key.id}
        renderItem={({ item }) => <ApiKeyCard apiKey={item} onPress={() => setSelectedKey(item)} />}
        header={
          !!page?.items.length && (
            <PlanUsage usedCount={page.activeCount} limit={page.activeLimit} noun="active key" />
          )
        }
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState
            icon={KeyRound}
            title="No API keys yet"
            message="A key lets your website, POS or ERP create deliveries by itself."
          >
            <Button label="Create your first key" onPress={onCreate} requiresNetwork />
          </EmptyState>
        }
      />
      {selectedKey && <ApiKeySheet apiKey={selectedKey} onClose={() => setSelectedKey(null)} />}
    </>
  );
}
