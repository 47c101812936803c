import { useEffect, useState } from "react";

/** How many `items` have been put in front of the others since the last frame. */
export default function useJustPrepended(items) {
  const firstId = items[0]?.id;
  const [knownId, setKnownId] = useState(firstId);

  useEffect(() => {
    if (firstId === knownId) return;
    const frame = requestAnimationFrame(() => setKnownId(firstId));
    return () => cancelAnimationFrame(frame);
  }, [firstId, knownId]);

  return Math.max(
    0,
    items.findIndex(({ id }) => id === knownId),
  );
}
