import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import useOnline from "../../hooks/useOnline";
import useOutboxRows from "../../hooks/useOutboxRows";
import { space } from "../../theme/tokens";
import { isCollectionWrite } from "../../utils/collectionWrites";
import OfflineStatus from "../offline/OfflineStatus";
import UnsentCard from "../outbox/UnsentCard";
import LoadFailure from "../ui/LoadFailure";
import PagedList from "../ui/PagedList";
import CollectionCard from "./CollectionCard";
import NothingSaved from "./NothingSaved";

const renderItem = ({ item }) => <CollectionCard collection={item} />;

export default function CollectionList({ query, collections, footer }) {
  const online = useOnline();
  const refused = useOutboxRows((row) => isCollectionWrite(row) && row.state === "refused");
  const newestFirst = useMemo(() => [...collections].reverse(), [collections]);

  const notices = (
    <>
      <OfflineStatus style={styles.notice} />
      {online && query.isError && (
        <View style={styles.notice}>
          <LoadFailure inline error={query.error} onRetry={query.refetch} />
        </View>
      )}
      {refused.map((row) => (
        <View key={row.id} style={styles.notice}>
          <UnsentCard row={row} />
        </View>
      ))}
    </>
  );

  return (
    <PagedList
      query={query}
      data={newestFirst}
      renderItem={renderItem}
      initialNumToRender={4}
      ListHeaderComponent={notices}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      empty={<NothingSaved />}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: space.sm },
  footer: { paddingTop: space.xl },
});
