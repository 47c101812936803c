import { positionAt } from "@campfern/common/route";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { useColors } from "../../theme/themed";
import MapLine from "../map/MapLine";
import RouteDot from "./RouteDot";

/** A route on the map, and dots from where the road ends to the destination at `lat`, `lon`. */
function RouteLine({ points, lat, lon }) {
  const { t } = useTranslation();
  const { onPin, pinTent } = useColors();
  return (
    <>
      <MapLine points={points} color={onPin} width={9} layer={1} />
      <MapLine points={points} color={pinTent} width={5} layer={2} />
      <MapLine points={[points.at(-1), [lat, lon]]} color={pinTent} width={4} layer={2} dotted />
      <RouteDot position={positionAt(points[0])} label={t("route.steps.depart")} fill="onPin" />
    </>
  );
}

export default memo(RouteLine);
