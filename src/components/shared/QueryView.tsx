import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../utils/errorMessages';
import { EmptyState, ErrorState } from './EmptyState';
import { Notice } from './Notice';
import { OfflineBanner } from './OfflineBanner';
import { SkeletonList } from './Skeleton';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt'> & {
  refetch: () => Promise<unknown>;
};

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  /** Set it on all but the first QueryView of a screen, so that the offline banner appears once. */
  hidesStaleNotice?: boolean;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query, skeleton = <SkeletonList /> }: QueryFallbackProps) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title="You’re offline"
        message="This isn’t saved on your phone yet. It will load as soon as you’re back online."
      />
    );
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {skeleton}
    </View>
  );
}

/** Says why cached data may be out of date: the phone is offline, or the last refresh failed. */
export function StaleNotice({ query }: { query: Omit<QueryState<unknown>, 'data'> }) {
  const isOnline = useIsOnline();
  if (isOnline && query.error) {
    return (
      <Notice
        tone="danger"
        title="Couldn’t refresh"
        message={getErrorMessage(query.error)}
        actionLabel="Retry"
        onPress={() => void query.refetch()}
      />
    );
  }
  return <OfflineBanner updatedAt={query.dataUpdatedAt} />;
}

export function QueryView<Data>({
  query,
  skeleton,
  children,
  hidesStaleNotice = false,
}: QueryViewProps<Data>) {
  if (query.data === undefined) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <>
      {!hidesStaleNotice && <StaleNotice query={query} />}
      {children(query.data)}
    </>
  );
}
