import { distanceM } from "@campfern/common/geo";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import useFormat from "../../hooks/useFormat";
import useLocation from "../../hooks/useLocation";
import useNearbyCampsites from "../../hooks/useNearbyCampsites";
import usePinCamera, { PIN_ZOOM } from "../../hooks/usePinCamera";
import { themed } from "../../theme/themed";
import { column, radius, shadow, space } from "../../theme/tokens";
import Page from "../layout/Page";
import MapControls from "../map/MapControls";
import OfflineBanner from "../map/OfflineBanner";
import SitePin from "../map/SitePin";
import TileMap from "../map/TileMap";
import UserDot from "../map/UserDot";
import PlaceSearch from "../search/PlaceSearch";
import Button from "../ui/Button";
import CentrePin from "./CentrePin";
import NearbyWarning from "./NearbyWarning";

// The heights of window from which the warning stays clear of the pin. The form always shows it.
const ROOM_FOR = { warning: 640, link: 760 };

/** A whole screen that places the `pin` of usePinField. A new campsite's is checked for doubles. */
export default function PinPicker({ pin, start, isNew }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { position: here } = useLocation();
  const { height } = useWindowDimensions();
  const map = useRef(null);
  const { view, spot, show, showPlace, closeIn, mapProps } = usePinCamera(map, {
    current: pin.position,
    start,
  });
  // A campsite shows where it was only once its pin has left.
  const nearby = useNearbyCampsites(spot).filter((site) => site.distanceM > 0);
  const [searching, setSearching] = useState(false);
  const isMove = Boolean(pin.position);
  const movedM = isMove && spot && distanceM(pin.position, spot);

  const nextStep =
    view && !spot ? (
      <Button
        variant="secondary"
        icon="magnifying-glass-plus"
        label={t("suggest.pin.zoomIn")}
        onPress={() => closeIn(view)}
      />
    ) : (
      <Button label={t("suggest.pin.confirm")} disabled={!spot} onPress={() => pin.place(spot)} />
    );

  return (
    <Page
      scroll={false}
      title={t(isMove ? "suggest.pin.move" : "suggest.title")}
      subtitle={
        movedM
          ? t("suggest.pin.moved", { distance: format.distance(movedM) })
          : t("suggest.pin.hint")
      }
      onBack={isMove ? pin.cancel : undefined}
      footer={!searching && nextStep}
    >
      <View style={[styles.overMap, searching && styles.covering]}>
        <View style={styles.column}>
          <PlaceSearch
            open={searching}
            onOpenChange={setSearching}
            near={view}
            onPick={showPlace}
          />
          {!searching && <OfflineBanner style={styles.notice} />}
          {!searching && isNew && height >= ROOM_FOR.warning && (
            <NearbyWarning brief={height < ROOM_FOR.link} position={spot} style={styles.notice} />
          )}
        </View>
      </View>
      <View
        aria-hidden={searching}
        inert={searching}
        style={[styles.map, searching && styles.unseen]}
      >
        <TileMap
          ref={map}
          still={searching}
          controls={view && <MapControls view={view} nearZoom={PIN_ZOOM} onShow={show} />}
          style={StyleSheet.absoluteFill}
          {...mapProps}
        >
          {here && <UserDot position={here} />}
          {nearby.map((site) => (
            <SitePin key={site.id} site={site} />
          ))}
        </TileMap>
        <CentrePin faint={!spot} />
      </View>
    </Page>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    overMap: { flex: 1, zIndex: 1, paddingTop: space.sm, pointerEvents: "box-none" },
    covering: { pointerEvents: "auto", backgroundColor: colors.background },
    column: { ...column, flex: 1, gap: space.xs, pointerEvents: "box-none" },
    notice: { marginHorizontal: space.md, ...shadow.raised },
    unseen: { opacity: 0 },
    // It reaches behind the header's rounded corners.
    map: { position: "absolute", top: -radius.xl, bottom: 0, start: 0, end: 0 },
  }),
);
