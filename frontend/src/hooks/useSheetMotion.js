import { useEffect, useReducer } from "react";

import { glide, useMovingValue } from "../components/motion/movingValue";

export const SLIDE_MS = 200;
const CLOSING_PULL = 90;
const CLOSING_SPEED = 900;

function fadedIn(opacity) {
  "worklet";
  return { opacity };
}

function lowered(translateY) {
  "worklet";
  return { transform: [{ translateY }] };
}

function onlyDown(grabbedAt, down) {
  "worklet";
  return Math.max(0, grabbedAt + down);
}

/** A modal sheet's slide and its pull to close, as props for its `MovingView`s and its `DragHandle`. */
export default function useSheetMotion({ visible, wide, onClose }) {
  const shown = useMovingValue(0);
  const pulled = useMovingValue(0);
  const [releases, countRelease] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    glide(shown, Number(visible), SLIDE_MS);
  }, [visible, shown]);

  // Also after a pull that asked to close it: the owner may first ask about unsaved text.
  useEffect(() => {
    if (visible) glide(pulled, 0, SLIDE_MS);
  }, [visible, releases, pulled]);

  const travel = wide ? 16 : 320;
  function slidIn(share) {
    "worklet";
    return { opacity: Math.min(1, share * 2), transform: [{ translateY: (1 - share) * travel }] };
  }

  function onRelease(speed) {
    if (pulled.get() > CLOSING_PULL || speed > CLOSING_SPEED) onClose();
    countRelease();
  }

  return {
    fade: { follows: shown, styleAt: fadedIn },
    slide: { follows: shown, styleAt: slidIn },
    pull: { follows: pulled, styleAt: lowered },
    drag: { moves: pulled, valueAt: onlyDown, enabled: !wide, onRelease },
  };
}
