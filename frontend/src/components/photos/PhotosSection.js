import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import useAddPhotoAction from "../../hooks/useAddPhotoAction";
import useCampsitePhotos from "../../hooks/useCampsitePhotos";
import { radius, space } from "../../theme/tokens";
import Button from "../ui/Button";
import Card from "../ui/Card";
import MenuRow from "../ui/MenuRow";
import QueryState from "../ui/QueryState";
import Section from "../ui/Section";
import PhotoTile from "./PhotoTile";

const SHOWN = 6;

export default function PhotosSection({ site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, photos, total } = useCampsitePhotos(site.id);
  const add = useAddPhotoAction(site);
  const none = Boolean(query.data) && photos.length === 0;

  return (
    <Section title={t("photos.title")} action={none ? null : add}>
      {photos.length > 0 && (
        <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.tiles}>
          {photos.slice(0, SHOWN).map((photo) => (
            <PhotoTile key={photo.id} photo={photo} style={styles.tile} />
          ))}
          {total > SHOWN && (
            <Button
              compact
              variant="secondary"
              icon="images"
              label={t("photos.count", { count: total })}
              onPress={() => navigation.navigate("Photos", { campsiteId: site.id })}
              style={styles.tile}
            />
          )}
        </ScrollView>
      )}
      {!query.data && <QueryState inline query={query} />}
      {none && (
        <Card rows>
          <MenuRow
            icon={add.icon}
            title={add.label}
            subtitle={t("photos.invitation")}
            onPress={add.onPress}
          />
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.md },
  tiles: { gap: space.xs, paddingHorizontal: space.md },
  tile: { width: 148, minHeight: 116, borderRadius: radius.sm },
});
