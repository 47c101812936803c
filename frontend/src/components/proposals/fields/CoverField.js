import { useNavigation } from "@react-navigation/native";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import useCampsitePhotos from "../../../hooks/useCampsitePhotos";
import useListEnd from "../../../hooks/useListEnd";
import { themed } from "../../../theme/themed";
import { radius, space } from "../../../theme/tokens";
import { itemsOf } from "../../../utils/pages";
import PhotoImage from "../../photos/PhotoImage";
import Icon from "../../ui/Icon";
import Notice from "../../ui/Notice";
import QueryState from "../../ui/QueryState";
import Section from "../../ui/Section";
import Tappable from "../../ui/Tappable";

/** Picks the cover from among the photos that everyone can see. The present one comes first. */
export default function CoverField({ form, site: { id: campsiteId, cover } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { field } = useController({ control: form.control, name: "coverPhotoId" });
  const { query } = useCampsitePhotos(campsiteId);
  const others = itemsOf(query.data).filter(({ id, hiddenAs }) => !hiddenAs && id !== cover?.id);
  const photos = cover ? [cover, ...others] : others;
  const title = t("owner.facts.coverPhotoId");
  const addPhoto = () => navigation.navigate("PhotoUpload", { campsiteId });
  const loadMore = useListEnd(query, photos);

  function renderPhoto({ item: photo }) {
    const chosen = photo.id === field.value;
    return (
      <Tappable
        role="radio"
        aria-checked={chosen}
        aria-label={
          photo === cover
            ? t("correct.current")
            : t("photos.by", { name: photo.author.displayName })
        }
        onPress={() => field.onChange(photo.id)}
        style={[styles.frame, chosen && styles.chosen]}
      >
        <PhotoImage thumbnail photo={photo} style={styles.photo} />
        {chosen && (
          <View style={styles.tick}>
            <Icon name="check" size={12} color="onPrimary" />
          </View>
        )}
      </Tappable>
    );
  }

  return (
    <Section title={title} action={{ label: t("photos.add"), icon: "camera", onPress: addPhoto }}>
      <QueryState
        inline
        query={query}
        isEmpty={() => photos.length === 0}
        empty={<Notice tone="neutral" icon="image" text={t("photos.none")} />}
      >
        {() => (
          <FlatList
            horizontal
            role="radiogroup"
            aria-label={title}
            data={photos}
            renderItem={renderPhoto}
            onEndReached={loadMore}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </QueryState>
    </Section>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    frame: { padding: 2, borderRadius: radius.md, borderWidth: 3, borderColor: "transparent" },
    chosen: { borderColor: colors.primary },
    photo: { width: 132, height: 99, borderRadius: radius.sm },
    tick: {
      position: "absolute",
      top: space.xs,
      end: space.xs,
      padding: 5,
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
  }),
);
