import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, space } from "../../theme/tokens";
import PostStatus from "../posts/PostStatus";
import Tappable from "../ui/Tappable";
import PhotoImage from "./PhotoImage";
import UploadMeter from "./UploadMeter";

/** A thumbnail that opens the viewer. `style` sizes it. */
export default function PhotoTile({ photo, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: photoId, campsiteId, author, row } = photo;
  return (
    <Tappable
      onPress={() => navigation.navigate("PhotoViewer", { campsiteId, photoId })}
      style={[styles.tile, style]}
    >
      <PhotoImage
        thumbnail
        photo={photo}
        label={t("photos.by", { name: author.displayName })}
        style={StyleSheet.absoluteFill}
      />
      {row?.state === "sending" && (
        <View style={styles.meter}>
          <UploadMeter row={row} />
        </View>
      )}
      <PostStatus brief post={photo} style={styles.ribbon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: "flex-end", overflow: "hidden", borderRadius: radius.sm },
  meter: { padding: 6 },
  // From edge to edge, since one long word can need all of a small tile.
  ribbon: {
    alignSelf: "stretch",
    flexWrap: "wrap",
    justifyContent: "center",
    rowGap: 0,
    paddingHorizontal: space.xxs,
    borderRadius: 0,
  },
});
