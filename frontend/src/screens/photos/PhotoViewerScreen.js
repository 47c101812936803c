import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaProvider } from "react-native-safe-area-context";

import Page from "../../components/layout/Page";
import Viewer from "../../components/photos/Viewer";
import BlankState from "../../components/ui/BlankState";
import QueryState from "../../components/ui/QueryState";
import useCampsiteOrId from "../../hooks/useCampsiteOrId";
import useCampsitePhotos from "../../hooks/useCampsitePhotos";
import useMorePages from "../../hooks/useMorePages";
import useScreenTitle from "../../hooks/useScreenTitle";

const LOAD_AHEAD = 3;

export default function PhotoViewerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { campsiteId, photoId } = route.params;
  const focused = useIsFocused();
  const site = useCampsiteOrId(campsiteId);
  const { query, photos, total } = useCampsitePhotos(campsiteId);
  const [lastShown, setLastShown] = useState(-1);
  useScreenTitle(t("photos.photo"));

  // When the photo on show is deleted or blocked, its neighbour takes its place.
  const found = photos.findIndex(({ id }) => id === photoId);
  if (found >= 0 && found !== lastShown) setLastShown(found);
  const index = found >= 0 ? found : Math.min(lastShown, photos.length - 1);
  const shownId = photos[index]?.id;
  const loading = useMorePages(query, index < 0 || index + LOAD_AHEAD >= photos.length);
  const noneLeft = lastShown >= 0 && !shownId && query.isSuccess;

  useEffect(() => {
    if (shownId && shownId !== photoId) navigation.setParams({ photoId: shownId });
    if (noneLeft && focused) navigation.goBack();
  }, [navigation, photoId, shownId, noneLeft, focused]);

  if (!shownId) {
    return (
      <Page title={t("photos.photo")}>
        {loading || query.isError ? (
          <QueryState query={{ ...query, data: undefined }} />
        ) : (
          <BlankState icon="image" title={t("errors.not_found")} />
        )}
      </Page>
    );
  }

  return (
    // On iOS a full-screen modal lies outside the views that the app's own provider measures.
    <SafeAreaProvider>
      <Viewer
        {...{ site, photos, total, index }}
        onShow={(next) => navigation.setParams({ photoId: photos[next].id })}
        onClose={() => navigation.goBack()}
      />
    </SafeAreaProvider>
  );
}
