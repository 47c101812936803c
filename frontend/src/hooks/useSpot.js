import { useState } from "react";

/** The `spot` that a map previews: the pins that lie there, and the index of the one on show. */
export default function useSpot() {
  const [spot, setSpot] = useState(null);
  return {
    spot,
    openPreview: (pins) => setSpot({ pins, index: 0 }),
    nextAtSpot: () => setSpot({ ...spot, index: (spot.index + 1) % spot.pins.length }),
    closePreview: () => setSpot(null),
  };
}
