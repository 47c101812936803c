import { SUITABILITY } from "@campfern/common/campsite";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import Tag from "../ui/Tag";

/** What could turn a camper away comes first, then what the site takes, unless `warningsOnly`. */
export default function CampsiteTags({ site, warningsOnly }) {
  const { t } = useTranslation();
  const takes = warningsOnly ? [] : SUITABILITY.filter((kind) => site[kind]);
  const tags = [
    ...(site.openNow === false ? [{ label: t("campsite.outOfSeason"), tone: "danger" }] : []),
    ...site.restrictions.map((restriction) => ({
      label: t(`campsite.restrictions.${restriction}`),
      icon: "circle-exclamation",
      tone: "warning",
    })),
    ...takes.map((kind) => ({ label: t(`campsite.facts.${kind}`), tone: "success" })),
  ];
  if (tags.length === 0) return null;

  return (
    <View style={styles.tags}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", gap: space.xxs },
});
