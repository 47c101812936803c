import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { campsiteName } from "../../utils/campsiteName";
import RoundButton from "../ui/RoundButton";

export default function CampsiteLink({ site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!site) return null;
  return (
    <RoundButton
      role="link"
      variant="sunken"
      icon="chevron-right"
      label={campsiteName(t, site)}
      onPress={() => navigation.navigate("Campsite", { id: site.id })}
    />
  );
}
