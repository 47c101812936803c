import { useState } from "react";
import { UrlTile } from "react-native-maps";

import { tileCachePath } from "../../database/tileFiles";
import useTileCache from "../../hooks/useTileCache";
import { MAX_ZOOM } from "../../utils/map/camera";
import { tileTemplate } from "./tileSource";

/** When locked it stays, with no cache to read: without it, iOS would show Apple's map. */
export default function TileLayer() {
  const { online, locked } = useTileCache();
  const [cachePath] = useState(tileCachePath);
  return (
    <UrlTile
      // Neither platform lets go of a cache path that it has been given.
      key={locked}
      urlTemplate={tileTemplate()}
      maximumNativeZ={MAX_ZOOM}
      tileCachePath={locked ? undefined : cachePath}
      offlineMode={!online}
      shouldReplaceMapContent
    />
  );
}
