import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { radius, shadow, space } from "../../theme/tokens";
import Icon from "../ui/Icon";
import Spinner from "../ui/Spinner";
import Tappable from "../ui/Tappable";
import PhotoImage from "./PhotoImage";

/** The photos in a form, followed by a blank for each that it is still `preparing`. */
export default function ChosenPhotos({ photos, preparing, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <PhotoImage photo={photo} style={styles.tile} />
          <Tappable
            aria-label={t("photos.remove", { number: index + 1 })}
            onPress={() => onRemove(photo)}
            style={styles.remove}
          >
            <View style={styles.cross}>
              <Icon name="xmark" size={13} />
            </View>
          </Tappable>
        </View>
      ))}
      {Array.from({ length: preparing }, (_, index) => (
        <View key={index} style={styles.cell}>
          <Spinner style={styles.tile} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.xxs },
    cell: { width: "33.3%", maxWidth: 130, padding: space.xxs },
    tile: { aspectRatio: 1, borderRadius: radius.sm, backgroundColor: colors.surfaceSunken },
    remove: {
      position: "absolute",
      top: space.xxs,
      end: space.xxs,
      alignItems: "center",
      justifyContent: "center",
    },
    cross: {
      padding: 6,
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
      ...shadow.raised,
    },
  }),
);
