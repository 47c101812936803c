import { memo, useMemo, useState } from "react";
import { FlatList, Platform, StyleSheet, View } from "react-native";

import useBottomClearance from "../../hooks/useBottomClearance";
import useListEnd from "../../hooks/useListEnd";
import { column, space } from "../../theme/tokens";
import { itemsOf } from "../../utils/pages";
import { listScroller } from "./listScroller";
import LoadFailure from "./LoadFailure";
import QueryState from "./QueryState";
import Spinner from "./Spinner";

/**
 * A virtualised list of an infinite query's items, which loads more as its end comes near. `data`
 * takes their place where unsent ones are laid over them.
 */
export default function PagedList({ query, data, empty, contentContainerStyle, ...props }) {
  const paddingBottom = useBottomClearance() + space.md;
  const [refreshing, setRefreshing] = useState(false);
  const items = useMemo(() => data ?? itemsOf(query.data), [data, query.data]);
  const loadMore = useListEnd(query, items);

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
      renderScrollComponent={listScroller}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={items.length > 0 ? <ListEnd query={query} /> : null}
      ListFooterComponentStyle={styles.end}
      contentContainerStyle={[
        styles.content,
        items.length > 0 && styles.filled,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const Gap = memo(function Gap() {
  return <View style={styles.gap} />;
});

function ListEnd({ query }) {
  if (query.isError && !query.isFetching) {
    const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return <LoadFailure inline error={query.error} onRetry={retry} />;
  }
  return query.hasNextPage ? <Spinner style={styles.more} /> : null;
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, padding: space.md },
  // A browser lays out every row of a flexbox again when one is added.
  filled: Platform.select({ web: { display: "block" }, default: {} }),
  gap: { height: 10 },
  end: { paddingTop: space.xs },
  more: { padding: space.sm },
});
