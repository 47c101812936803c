import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import BlankState from "../ui/BlankState";

export default function NothingSaved() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMap = () => navigation.popTo("Tabs", { screen: "Explore" });
  return (
    <BlankState
      icon="heart"
      title={t("favourites.empty")}
      text={t("favourites.emptyHint")}
      action={{ label: t("errors.noPage.action"), onPress: openMap }}
    />
  );
}
