import { UrlTile } from "react-native-maps";

import useOnline from "../../hooks/useOnline";
import { MAX_ZOOM } from "../../utils/map/camera";
import { tileTemplate } from "./tileSource";

export default function TileLayer() {
  const online = useOnline();
  return (
    <UrlTile
      urlTemplate={tileTemplate()}
      maximumNativeZ={MAX_ZOOM}
      offlineMode={!online}
      shouldReplaceMapContent
    />
  );
}
