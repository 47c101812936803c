import { distanceM } from "@campfern/common/geo";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";

import useLocation from "../../hooks/useLocation";
import { space } from "../../theme/tokens";
import CampsiteCard from "../campsite/CampsiteCard";
import PagedList from "../ui/PagedList";
import Spinner from "../ui/Spinner";
import Heart from "./Heart";

const SavedCard = memo(function SavedCard({ site, onRemove }) {
  const navigation = useNavigation();
  const { position } = useLocation();
  return (
    <CampsiteCard
      site={{ ...site, distanceM: position && distanceM(position, site) }}
      onPress={() => navigation.navigate("Campsite", { id: site.id })}
      trailing={<Heart site={site} saved variant="sunken" onPress={() => onRemove(site)} />}
    />
  );
});

/** A collection's campsites, as `useCollectionSites` gives them. */
export default function SavedList({ saved: { query, sites, complete }, onRemove }) {
  const ending = complete ? null : <Spinner />;
  return (
    <PagedList
      query={query}
      data={sites}
      renderItem={({ item }) => <SavedCard site={item} onRemove={onRemove} />}
      initialNumToRender={6}
      contentContainerStyle={styles.content}
      {...(complete && { onEndReached: null, onRefresh: null })}
      {...((complete || query.isLoading) && { ListFooterComponent: ending })}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xxs },
});
