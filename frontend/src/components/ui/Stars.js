import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import Icon from "./Icon";

/** A rating out of five, drawn to the nearest half. */
export default function Stars({ value, size = 14 }) {
  const { t } = useTranslation();
  const format = useFormat();
  const drawn = Math.round(value * 2) / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={t("ui.rated", { rating: format.rating(value) })}
      style={styles.stars}
    >
      {[1, 2, 3, 4, 5].map((star) => (
        <Icon
          key={star}
          name={star - 0.5 === drawn ? "star-half-stroke" : "star"}
          outline={star - 0.5 > drawn}
          size={size}
          color="star"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: "row" },
});
