import { useState } from "react";

import useBackPress from "./useBackPress";

/** The `spot` that a map previews: the pins that lie there, and the index of the one on show. */
export default function useSpot() {
  const [spot, setSpot] = useState(null);
  const closePreview = () => setSpot(null);
  useBackPress(Boolean(spot), closePreview);

  return {
    spot,
    openPreview: (pins) => setSpot({ pins, index: 0 }),
    nextAtSpot: () => setSpot({ ...spot, index: (spot.index + 1) % spot.pins.length }),
    closePreview,
  };
}
