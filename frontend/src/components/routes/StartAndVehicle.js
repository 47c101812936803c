import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useVehicle from "../../hooks/useVehicle";
import { space } from "../../theme/tokens";
import { FACT_ICONS } from "../campsite/factIcons";
import Card from "../ui/Card";
import MenuRow from "../ui/MenuRow";
import { MODE_ICONS } from "./icons";

/** Where a route starts, and which vehicle a drive is for. A row with a handler can be changed. */
export default function StartAndVehicle({ from, mode, vehicle, onChangeStart, onChangeVehicle }) {
  const { t } = useTranslation();
  const { describe } = useVehicle();
  return (
    <Card rows>
      <MenuRow
        icon="circle-dot"
        overline={t("route.from")}
        title={from}
        onPress={onChangeStart}
        style={styles.row}
      />
      {mode === "car" && (
        <MenuRow
          icon={vehicle ? FACT_ICONS.motorhomes : MODE_ICONS.car}
          overline={t("route.plannedFor")}
          title={vehicle ? describe(vehicle) : t("route.ordinaryCar")}
          onPress={onChangeVehicle}
          style={styles.row}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs, paddingStart: space.sm },
});
