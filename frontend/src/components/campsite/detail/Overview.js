import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useDistanceTo from "../../../hooks/useDistanceTo";
import useFormat from "../../../hooks/useFormat";
import { countryName } from "../../../i18n/countries";
import { space } from "../../../theme/tokens";
import { campsiteName } from "../../../utils/campsiteName";
import { dotted } from "../../../utils/format";
import { textDirection } from "../../../utils/textDirection";
import Icon from "../../ui/Icon";
import Stars from "../../ui/Stars";
import Tappable from "../../ui/Tappable";
import Text from "../../ui/Text";
import CampsiteTags from "../CampsiteTags";
import QuickActions from "./QuickActions";

export default function Overview({ site }) {
  const { t, i18n } = useTranslation();
  const distance = useDistanceTo(site);
  const country = site.country && countryName(site.country, i18n.language);

  return (
    <View style={styles.overview}>
      <View style={styles.words}>
        <View>
          <Text variant="display" level={1} selectable>
            {campsiteName(t, site)}
          </Text>
          <Text color="textSoft">{dotted(site.name && site.nearTown, country, distance)}</Text>
        </View>
        <Rating site={site} />
        <CampsiteTags site={site} warningsOnly />
      </View>
      <QuickActions site={site} />
      {site.description ? (
        <Text selectable dir={textDirection(site.description)} style={styles.words}>
          {site.description}
        </Text>
      ) : null}
    </View>
  );
}

function Rating({ site: { id, ratingAvg, ratingCount: count } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const openReviews = () => navigation.navigate("Reviews", { campsiteId: id });
  return (
    <Tappable onPress={openReviews} style={styles.rating}>
      {count > 0 ? (
        <>
          <Text aria-hidden variant="heading">
            {format.rating(ratingAvg)}
          </Text>
          <Stars value={ratingAvg} />
        </>
      ) : (
        // Five empty stars would read as the worst score.
        <Icon name="star" outline size={14} color="textSoft" />
      )}
      <Text variant="small" color="textSoft">
        {count > 0 ? t("campsite.reviews", { count }) : t("campsite.noReviews")}
      </Text>
      <Icon name="chevron-right" size={10} color="textSoft" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.md },
  words: { gap: space.xs, paddingHorizontal: space.xxs },
  rating: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    alignSelf: "flex-start",
    columnGap: 6,
    // The target is taller than the line, and borrows the space around it.
    marginVertical: -11,
  },
});
