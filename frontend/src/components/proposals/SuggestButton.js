import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../ui/Button";

/** Opens Suggest Campsite on the same part of the map as `view`. */
export default function SuggestButton({ view: { lat, lon, zoom }, ...button }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      compact
      variant="secondary"
      icon="plus"
      label={t("suggest.title")}
      onPress={() => navigation.navigate("Suggest", { lat, lon, zoom })}
      {...button}
    />
  );
}
