import { boxOf } from "@campfern/common/geo";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import useBottomClearance from "../../hooks/useBottomClearance";
import useLocation from "../../hooks/useLocation";
import useMorePages from "../../hooks/useMorePages";
import useSpot from "../../hooks/useSpot";
import { themed } from "../../theme/themed";
import { column, radius, shadow, space } from "../../theme/tokens";
import CompareTray from "../compare/CompareTray";
import SitePreview from "../explore/SitePreview";
import KnownSiteMarkers from "../map/KnownSiteMarkers";
import MapControls from "../map/MapControls";
import OfflineBanner from "../map/OfflineBanner";
import TileMap from "../map/TileMap";
import UserDot from "../map/UserDot";
import LoadFailure from "../ui/LoadFailure";
import QueryState from "../ui/QueryState";

const CLOSEST_OPENING_ZOOM = 12;
const COVERED_AT_TOP = 150;

/** A collection's campsites, as `useCollectionSites` gives them. It opens on all of them. */
export default function SavedMap({ saved: { query, sites, complete } }) {
  const { hasNextPage, isFetching, isError } = query;
  const loading = !complete && !isError && (isFetching || hasNextPage);
  useMorePages(query, !complete);

  if (loading || sites.length === 0) return <QueryState query={{ ...query, data: undefined }} />;
  const failure = <LoadFailure inline error={query.error} onRetry={query.refetch} />;
  return <Pins sites={sites} notice={!complete && isError ? failure : <OfflineBanner />} />;
}

function Pins({ sites, notice }) {
  const styles = useStyles();
  const { position } = useLocation();
  const bottom = useBottomClearance() + space.xs;
  const map = useRef(null);
  const [view, setView] = useState(null);
  const chosen = useSpot();
  const { spot, nextAtSpot, closePreview } = chosen;
  const [opening] = useState(() => ({ box: boxOf(sites), maxZoom: CLOSEST_OPENING_ZOOM }));
  const show = (target) => map.current.show(target);

  const preview = spot && (
    <SitePreview spot={spot} onNext={nextAtSpot} onClose={closePreview} style={styles.preview} />
  );

  return (
    <>
      <View style={styles.notices}>
        {notice}
        <CompareTray />
      </View>
      <TileMap
        ref={map}
        initialTarget={opening}
        insets={{ top: COVERED_AT_TOP, bottom }}
        controls={preview ?? (view && <MapControls view={view} onShow={show} />)}
        onViewChange={setView}
        onPress={closePreview}
        style={styles.map}
      >
        {position && <UserDot position={position} />}
        {view && <KnownSiteMarkers sites={sites} view={view} preview={chosen} onShow={show} />}
      </TileMap>
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    // The map runs on behind the header's rounded corners.
    map: { position: "absolute", top: -radius.xl, bottom: 0, start: 0, end: 0 },
    notices: {
      ...column,
      zIndex: 1,
      gap: space.xs,
      paddingHorizontal: space.md,
      pointerEvents: "box-none",
    },
    preview: {
      alignSelf: "center",
      width: "100%",
      maxWidth: 420,
      marginBottom: space.xxs,
      padding: space.xs,
      borderRadius: radius.xl,
      backgroundColor: colors.background,
      ...shadow.floating,
    },
  }),
);
