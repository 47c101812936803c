import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Page from "../../components/layout/Page";
import PhotoTile from "../../components/photos/PhotoTile";
import BlankState from "../../components/ui/BlankState";
import Button from "../../components/ui/Button";
import PagedList from "../../components/ui/PagedList";
import useAddPhotoAction from "../../hooks/useAddPhotoAction";
import useCampsiteOrId from "../../hooks/useCampsiteOrId";
import useCampsitePhotos from "../../hooks/useCampsitePhotos";
import { space } from "../../theme/tokens";
import { campsiteName } from "../../utils/campsiteName";

const COLUMNS = 3;
const HALF_GAP = 3;

const renderPhoto = ({ item }) => (
  <View style={styles.cell}>
    <PhotoTile photo={item} style={styles.tile} />
  </View>
);

export default function PhotosScreen({ route }) {
  const { t } = useTranslation();
  const site = useCampsiteOrId(route.params.campsiteId);
  const { query, photos } = useCampsitePhotos(site.id);
  const add = useAddPhotoAction(site);

  return (
    <Page
      title={t("photos.title")}
      subtitle={campsiteName(t, site)}
      scroll={false}
      footer={<Button {...add} />}
    >
      <PagedList
        query={query}
        data={photos}
        numColumns={COLUMNS}
        renderItem={renderPhoto}
        ItemSeparatorComponent={null}
        contentContainerStyle={styles.grid}
        empty={<BlankState icon="images" title={t("photos.none")} text={t("photos.invitation")} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { padding: space.md - HALF_GAP },
  cell: { width: `${100 / COLUMNS}%`, padding: HALF_GAP },
  tile: { aspectRatio: 1 },
});
