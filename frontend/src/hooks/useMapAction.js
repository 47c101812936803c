import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

/** The way on from a screen that has nothing to show. */
export default function useMapAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.popTo("Tabs", { screen: "Explore" });
  return { label: t("errors.noPage.action"), onPress };
}
