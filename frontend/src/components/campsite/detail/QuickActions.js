import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useCampsiteActions from "../../../hooks/useCampsiteActions";
import { space } from "../../../theme/tokens";
import CompareToggle from "../../compare/CompareToggle";
import RouteButton from "../../routes/RouteButton";
import Button from "../../ui/Button";
import { FACT_ICONS } from "../factIcons";

export default function QuickActions({ site }) {
  const { t } = useTranslation();
  const { call, openWebsite, showOnMap } = useCampsiteActions(site);
  const contacts = [
    site.phone && { label: t("campsite.call"), icon: FACT_ICONS.phone, onPress: call },
    site.website && {
      label: t("campsite.facts.website"),
      icon: FACT_ICONS.website,
      onPress: openWebsite,
    },
  ].filter(Boolean);
  const map = { label: t("campsite.showOnMap"), icon: "map", onPress: showOnMap };

  return (
    <View style={styles.actions}>
      <RouteButton site={site} style={styles.main} />
      {(contacts.length > 0 ? contacts : [map]).map((action) => (
        <Button key={action.icon} variant="secondary" compact style={styles.action} {...action} />
      ))}
      <CompareToggle site={site} worded compact style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  main: { width: "100%" },
  action: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: space.sm },
});
