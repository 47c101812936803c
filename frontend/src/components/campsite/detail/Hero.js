import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useCampsitePhotos from "../../../hooks/useCampsitePhotos";
import { themed } from "../../../theme/themed";
import { column, radius, shadow, space } from "../../../theme/tokens";
import Tag from "../../ui/Tag";
import Tappable from "../../ui/Tappable";
import Cover from "../Cover";

/** The cover, which opens the gallery when there are photos. */
export default function Hero({ site }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { total } = useCampsitePhotos(site.id);

  return (
    <>
      <Cover site={site} style={StyleSheet.absoluteFill} />
      {total > 0 && (
        <Tappable
          onPress={() => navigation.navigate("Photos", { campsiteId: site.id })}
          style={styles.opener}
        >
          <View style={styles.corner}>
            <Tag icon="images" label={t("photos.count", { count: total })} style={styles.count} />
          </View>
        </Tappable>
      )}
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    opener: { flex: 1, justifyContent: "flex-end", marginBottom: radius.xl, outlineOffset: -3 },
    corner: { ...column, paddingHorizontal: space.md, paddingBottom: space.sm },
    count: {
      alignSelf: "flex-end",
      gap: 6,
      paddingHorizontal: space.sm,
      paddingVertical: 6,
      backgroundColor: colors.surface,
      ...shadow.raised,
    },
  }),
);
