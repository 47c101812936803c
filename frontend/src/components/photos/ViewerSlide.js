import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import PhotoImage from "./PhotoImage";

/** The thumbnail shows at once, and the `current` photo's full size covers it when it has loaded. */
export default function ViewerSlide({ photo, current, offset }) {
  const { t } = useTranslation();
  const layer = { photo, resizeMode: "contain", style: [StyleSheet.absoluteFill, styles.clear] };
  return (
    <View
      aria-hidden={!current}
      style={[StyleSheet.absoluteFill, { transform: [{ translateX: offset }] }]}
    >
      <PhotoImage thumbnail label={t("photos.by", { name: photo.author.displayName })} {...layer} />
      {current && photo.url && <PhotoImage fallback={false} {...layer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  clear: { backgroundColor: "transparent" },
});
