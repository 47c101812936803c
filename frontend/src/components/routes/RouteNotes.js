import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import { space } from "../../theme/tokens";
import { exceedsSiteLimit, featuresOf, shortfallM } from "../../utils/routes/routeFacts";
import Notice from "../ui/Notice";
import Tag from "../ui/Tag";
import { FEATURE_ICONS } from "./icons";

/** What to know before setting off. */
export default function RouteNotes({ route, destination }) {
  const { t } = useTranslation();
  const format = useFormat();
  const features = featuresOf(route.steps);
  const shortM = shortfallM(route, destination);
  return (
    <>
      {exceedsSiteLimit(route.vehicle, destination.campsite) && (
        <Notice tone="warning" text={t("route.overSiteLimit")} />
      )}
      {shortM && (
        <Notice tone="warning" text={t("route.endsShort", { distance: format.distance(shortM) })} />
      )}
      <Notice tone="neutral" icon="signs-post" text={t("route.followSigns")} />
      {features.length > 0 && (
        <View style={styles.tags}>
          {features.map((feature) => (
            <Tag
              key={feature}
              tone="warning"
              icon={FEATURE_ICONS[feature]}
              label={t(`route.has.${feature}`)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
