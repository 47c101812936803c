import { useFocusEffect } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import CollectionList from "../../components/favourites/CollectionList";
import NewCollectionButton from "../../components/favourites/NewCollectionButton";
import Page from "../../components/layout/Page";
import OfflineQueryState from "../../components/offline/OfflineQueryState";
import SavedRoutesSection from "../../components/routes/SavedRoutesSection";
import BlankState from "../../components/ui/BlankState";
import useAccount from "../../hooks/useAccount";
import useCollections from "../../hooks/useCollections";
import useOfflineLock from "../../hooks/useOfflineLock";
import { reloadCollectionsIfDue } from "../../services/knownCollections";

export default function FavouritesScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  if (user) return <Saved key={user.id} />;
  return (
    <Page title={t("favourites.title")}>
      <BlankState
        icon="heart"
        title={t("favourites.empty")}
        text={t("favourites.guestHint")}
        action={{ label: t("signIn.title"), onPress: () => navigation.navigate("SignIn") }}
      />
    </Page>
  );
}

function Saved() {
  const { t } = useTranslation();
  const { query, collections } = useCollections();
  const readable = !useOfflineLock(query) && query.data !== undefined;
  useFocusEffect(reloadCollectionsIfDue);

  return (
    <Page
      title={t("favourites.title")}
      actions={readable && <NewCollectionButton collections={collections} />}
      scroll={!readable}
    >
      <OfflineQueryState query={query}>
        {() => (
          <CollectionList query={query} collections={collections} footer={<SavedRoutesSection />} />
        )}
      </OfflineQueryState>
    </Page>
  );
}
