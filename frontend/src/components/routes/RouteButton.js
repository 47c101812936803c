import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../ui/Button";

export default function RouteButton({ site, ...button }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="diamond-turn-right"
      label={t("route.title")}
      onPress={() => navigation.navigate("Route", { campsiteId: site.id })}
      {...button}
    />
  );
}
