import { useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import useBottomClearance from "../../hooks/useBottomClearance";
import { column, space } from "../../theme/tokens";
import LoadFailure from "./LoadFailure";
import QueryState from "./QueryState";
import Spinner from "./Spinner";

/** An item that moved between two requests comes in both pages, and is shown once. */
function itemsOf(data) {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** A virtualised list of an infinite query's items, which loads more as its end comes near. */
export default function PagedList({ query, empty, contentContainerStyle, ...props }) {
  const paddingBottom = useBottomClearance() + space.md;
  const [refreshing, setRefreshing] = useState(false);
  const items = useMemo(() => itemsOf(query.data), [query.data]);

  function loadMore() {
    // After a failure it waits to be asked, or it would hammer a server that is down.
    if (query.hasNextPage && !query.isError && !query.isFetchingNextPage) query.fetchNextPage();
  }

  async function refresh() {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  return (
    <FlatList
      data={items}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      refreshing={refreshing}
      onRefresh={refresh}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={items.length > 0 ? <ListEnd query={query} /> : null}
      ListFooterComponentStyle={styles.end}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const Gap = () => <View style={styles.gap} />;

function ListEnd({ query }) {
  if (query.isError && !query.isFetching) {
    const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return <LoadFailure inline error={query.error} onRetry={retry} />;
  }
  return query.hasNextPage ? <Spinner style={styles.more} /> : null;
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, padding: space.md },
  gap: { height: 10 },
  end: { paddingTop: space.xs },
  more: { padding: space.sm },
});
