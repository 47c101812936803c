import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useVehicle from "../../hooks/useVehicle";
import { FACT_ICONS } from "../campsite/factIcons";
import MenuRow from "../ui/MenuRow";

export default function VehicleRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicle, describe } = useVehicle();
  return (
    <MenuRow
      icon={FACT_ICONS.motorhomes}
      title={t("vehicle.title")}
      subtitle={vehicle ? describe(vehicle) : t("vehicle.notSet")}
      onPress={() => navigation.navigate("Vehicle")}
    />
  );
}
