import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { colors, sizes, spacing } from '../../theme';
import { QueryFallback, StaleNotice, type QueryState } from './QueryView';

interface PagingState {
  hasNextPage?: boolean;
  isFetching: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface QueryListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'getItemType' | 'extraData'
> {
  /** A plain or an infinite query. The latter loads its next page near the end of the list. */
  query: QueryState<unknown> & PagingState;
  items: readonly Item[] | undefined;
  keyExtractor: (item: Item) => string;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  header?: ReactNode;
  hasFab?: boolean;
  /** Keeps a scrolled list's visible rows still while rows above them are added or removed. */
  keepsVisibleRows?: boolean;
}

// FlashList otherwise holds the first visible row in place, which hides rows added above it.
const UNANCHORED_POSITION = { disabled: true };
// Back at its top, an anchored list still reveals new rows.
const ANCHORED_POSITION = { autoscrollToTopThreshold: spacing.lg };

function ItemSeparator() {
  return <View style={styles.separator} />;
}

export function QueryList<Item>({
  query,
  items,
  emptyState,
  skeleton,
  header,
  hasFab = false,
  keepsVisibleRows = false,
  ...listProps
}: QueryListProps<Item>) {
  const refreshProps = usePullToRefresh(query.refetch);
  const paddingBottom = useBottomInset() + spacing.xl + (hasFab ? sizes.fab : 0);
  // A list that has never been dragged is at its top and needs no anchor.
  const [isAnchored, setIsAnchored] = useState(false);
  const hasData = query.data !== undefined;

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage?.();
    }
  };

  return (
    <FlashList
      {...listProps}
      data={items}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={
        <View style={styles.header}>
          {hasData && <StaleNotice query={query} />}
          {header}
          <View />
        </View>
      }
      ListEmptyComponent={
        hasData ? <>{emptyState}</> : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label="Loading more" color={colors.brand} style={styles.footer} />
        ) : null
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={<RefreshControl {...refreshProps} />}
      onScrollBeginDrag={() => setIsAnchored(keepsVisibleRows)}
      maintainVisibleContentPosition={isAnchored ? ANCHORED_POSITION : UNANCHORED_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  // The header ends in an empty view, so this gap also separates its content from the first row.
  header: { gap: spacing.md, paddingTop: spacing.xs },
  separator: { height: spacing.md },
  footer: { padding: spacing.lg },
});
