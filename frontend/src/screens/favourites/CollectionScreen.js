import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import CollectionMenu from "../../components/favourites/CollectionMenu";
import NothingSaved from "../../components/favourites/NothingSaved";
import SavedList from "../../components/favourites/SavedList";
import SavedMap from "../../components/favourites/SavedMap";
import Page from "../../components/layout/Page";
import OfflineQueryState from "../../components/offline/OfflineQueryState";
import BlankState from "../../components/ui/BlankState";
import Notice from "../../components/ui/Notice";
import Segments from "../../components/ui/Segments";
import useCollections from "../../hooks/useCollections";
import useCollectionSites from "../../hooks/useCollectionSites";
import useOfflineLock from "../../hooks/useOfflineLock";
import useSaving from "../../hooks/useSaving";
import { column, shadow, space } from "../../theme/tokens";
import { campsiteName } from "../../utils/campsiteName";
import { targetOf } from "../../utils/collectionWrites";

export default function CollectionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, view } = route.params;
  const { query, collections } = useCollections();
  const locked = useOfflineLock(query);
  // If its hearts end up in a collection that the account already had, the screen follows them.
  const [opened] = useState(() => targetOf(collections, { id }));
  const collection = targetOf(collections, opened?.id === id ? opened : { id });
  const toFavourites = () => navigation.popTo("Tabs", { screen: "Favourites" });

  if (collection && !locked) {
    return <Collection key={collection.id} {...{ collection, view, navigation, toFavourites }} />;
  }
  const action = { label: t("favourites.title"), onPress: toFavourites };
  return (
    <Page title={t("favourites.title")}>
      <OfflineQueryState query={query}>
        {() => <BlankState icon="signs-post" title={t("errors.not_found")} action={action} />}
      </OfflineQueryState>
    </Page>
  );
}

function Collection({ collection, view, navigation, toFavourites }) {
  const { t } = useTranslation();
  const saved = useCollectionSites(collection);
  const setSaved = useSaving();
  const [removed, setRemoved] = useState(null);
  const { name, campsiteIds } = collection;
  const isEmpty = campsiteIds.length === 0;
  const onMap = view === "map";

  const remove = useLatestCallback(async (site) => {
    if (await setSaved(collection, site, false)) setRemoved(site);
  });
  const undo = removed && !onMap && !campsiteIds.includes(removed.id) && (
    <Notice
      icon="heart-crack"
      text={t("favourites.removed", { name: campsiteName(t, removed) })}
      action={{ label: t("favourites.undo"), onPress: () => setSaved(collection, removed, true) }}
    />
  );

  const views = (
    <>
      <View style={styles.switch}>
        <Segments
          style={onMap && shadow.floating}
          label={t("explore.showAs")}
          options={[
            { value: "list", icon: "list-ul", label: t("explore.list") },
            { value: "map", icon: "map", label: t("map.label") },
          ]}
          value={onMap ? "map" : "list"}
          onChange={(next) => navigation.setParams({ view: next })}
        />
      </View>
      {onMap ? <SavedMap saved={saved} /> : <SavedList saved={saved} onRemove={remove} />}
    </>
  );

  return (
    <Page
      title={name}
      subtitle={t("map.campsites", { count: campsiteIds.length })}
      actions={
        <CollectionMenu collection={collection} variant="onBrand" onDeleted={toFavourites} />
      }
      footer={undo}
      scroll={isEmpty}
    >
      {isEmpty ? <NothingSaved /> : views}
    </Page>
  );
}

const styles = StyleSheet.create({
  switch: { ...column, zIndex: 1, padding: space.md, paddingBottom: space.xs },
});
