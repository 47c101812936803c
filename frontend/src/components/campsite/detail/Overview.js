import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useDistanceTo from "../../../hooks/useDistanceTo";
import useFormat from "../../../hooks/useFormat";
import { countryName } from "../../../i18n/countries";
import { space } from "../../../theme/tokens";
import { campsiteName } from "../../../utils/campsiteName";
import { dotted } from "../../../utils/format";
import Stars from "../../ui/Stars";
import Text from "../../ui/Text";
import CampsiteTags from "../CampsiteTags";

export default function Overview({ site }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const distance = useDistanceTo(site);
  const country = site.country && countryName(site.country, i18n.language);
  const rated = site.ratingCount > 0;

  return (
    <View style={styles.overview}>
      <View>
        <Text variant="display" level={1} selectable>
          {campsiteName(t, site)}
        </Text>
        <Text color="textSoft">{dotted(site.name && site.nearTown, country, distance)}</Text>
      </View>
      <View style={styles.rating}>
        {rated && (
          <Text aria-hidden variant="heading">
            {format.rating(site.ratingAvg)}
          </Text>
        )}
        <View aria-hidden={!rated}>
          <Stars value={site.ratingAvg} />
        </View>
        <Text variant="small" color="textSoft">
          {rated ? t("campsite.reviews", { count: site.ratingCount }) : t("campsite.noReviews")}
        </Text>
      </View>
      <CampsiteTags site={site} warningsOnly />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.xs, paddingHorizontal: space.xxs, marginBottom: -space.sm },
  rating: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.xs },
});
