import { useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useBottomInset } from '../../hooks/common/useBottomInset';
import { useOnline } from '../../lib/connection';
import { ErrorNotice, QueryState, SkeletonCards } from '../common';
import { ShowMore } from './ShowMore';

/** A refetch swallows a call for the next page, so the wish stands until the list has grown. */
function useNextPage({ hasNextPage, isFetching, isError, fetchNextPage }, count) {
  const [wantedAfter, setWantedAfter] = useState(null);
  const isDue = wantedAfter === count && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (isDue) fetchNextPage({ cancelRefetch: false });
  }, [fetchNextPage, isDue]);

  const want = () => setWantedAfter(count);
  function insist() {
    want();
    fetchNextPage({ cancelRefetch: false });
  }
  return { want, insist };
}

/** The items of a query, with its loading, empty and error states, paging and pull to refresh. */
export function PagedList({ query, items = query.data, renderItem, header, empty, dense }) {
  const online = useOnline();
  const paddingBottom = useBottomInset() + spacing.sm;
  const [pulled, setPulled] = useState(false);

  async function refresh() {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }
  const paging = useNextPage(query, items?.length);
  // Offline, the banner already says why the list may be old.
  const staleError = online && query.data && query.error;

  return (
    <FlatList
      data={items ?? []}
      tabIndex={0}
      initialNumToRender={dense ? 30 : undefined}
      renderItem={({ item }) => renderItem(item)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !dense && styles.spaced, { paddingBottom }]}
      refreshing={pulled}
      onRefresh={refresh}
      onEndReached={paging.want}
      ListHeaderComponent={
        (header || staleError) && (
          <View style={styles.header}>
            {header}
            <ErrorNotice error={staleError} onRetry={refresh} />
          </View>
        )
      }
      ListEmptyComponent={
        <QueryState query={query} skeleton={<SkeletonCards />}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={query.hasNextPage && <ShowMore query={query} onPress={paging.insist} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  spaced: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.md },
});
