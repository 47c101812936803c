import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import useNarrowScreen from "../../hooks/useNarrowScreen";
import TravelModes from "../routes/TravelModes";
import PlaceSheet from "../search/PlaceSheet";
import Chip from "../ui/Chip";
import Notice from "../ui/Notice";

/** Asks where to, and opens the route there on its campsites. */
export default function PlanTripButton({ near, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Beside the map's controls on a small phone, a long word needs the icon's room.
  const hasIcon = !useNarrowScreen();
  const [asking, setAsking] = useState(false);

  function planTo({ campsiteId, lat, lon, name }) {
    setAsking(false);
    const end = campsiteId ? { campsiteId } : { lat, lon, name };
    navigation.navigate("Route", { ...end, show: "campsites" });
  }

  return (
    <>
      <Chip
        role="button"
        icon={hasIcon && "route"}
        label={t("along.plan")}
        floating
        onPress={() => setAsking(true)}
        style={style}
      />
      <PlaceSheet
        title={t("along.plan")}
        visible={asking}
        near={near}
        onChoose={planTo}
        onClose={() => setAsking(false)}
      >
        <TravelModes />
        <Notice icon="campground" text={t("along.planHint")} />
      </PlaceSheet>
    </>
  );
}
