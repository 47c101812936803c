import { useEffect, useState } from "react";

import { glide } from "../components/motion/movingValue";

const GLIDE_MS = 260;

/** A flick counts for as far as it would carry in this time. */
const COAST_SECONDS = 0.2;

/**
 * Keeps the moving value `height` at `heights[stop]`, and lets a `DragHandle` with the props `drag`
 * move it to another stop. `raised` is true from when it leaves its lowest stop until it is back.
 */
export default function useSheetDrag({ height, heights, stop, onStopChange }) {
  const [lowest, highest] = [Math.min, Math.max].map((pick) => pick(...Object.values(heights)));
  // The owner may take a moment over a new stop, and the sheet must not start back meanwhile.
  const [thrown, setThrown] = useState(null);
  if (thrown && thrown.from !== stop) setThrown(null);
  const resting = heights[thrown?.to ?? stop];
  const [dragging, setDragging] = useState(false);
  const [raised, setRaised] = useState(false);
  if (!raised && (dragging || resting > lowest)) setRaised(true);

  useEffect(() => {
    if (!dragging) glide(height, resting, GLIDE_MS, () => resting === lowest && setRaised(false));
  }, [height, resting, lowest, dragging]);

  function valueAt(grabbedAt, down) {
    "worklet";
    return Math.min(Math.max(grabbedAt - down, lowest), highest);
  }

  function onRelease(speed) {
    const reach = height.get() - speed * COAST_SECONDS;
    const miss = (name) => Math.abs(heights[name] - reach);
    const to = Object.keys(heights).reduce((best, name) => (miss(name) < miss(best) ? name : best));
    setThrown({ from: stop, to });
    setDragging(false);
    onStopChange(to);
  }

  return { drag: { moves: height, valueAt, onGrab: () => setDragging(true), onRelease }, raised };
}
