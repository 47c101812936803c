import { TAP_SLACK } from "../../theme/tokens";

/** A flick is what the pointer did for this long before it let go. */
const FLICK_MS = 100;

function speedAt(release, moves) {
  const from = moves.find(({ timeStamp }) => release.timeStamp - timeStamp < FLICK_MS) ?? release;
  return (
    (1000 * (release.clientY - from.clientY)) / Math.max(1, release.timeStamp - from.timeStamp)
  );
}

/** A browser ends a mouse drag with a click on whichever control it began on. */
function swallowClick() {
  const swallow = (event) => event.stopPropagation();
  window.addEventListener("click", swallow, { capture: true, once: true });
  setTimeout(() => window.removeEventListener("click", swallow, true));
}

/** Follows a browser's `press` until it lets go, and calls back if it is dragged up or down. */
export function followPointer(press, { onGrab, onDrag, onRelease }) {
  if (!press.isPrimary || press.button !== 0) return;
  const moves = [];
  const listening = new AbortController();

  function move(event) {
    const down = event.clientY - press.clientY;
    if (moves.length === 0) {
      if (Math.abs(down) <= TAP_SLACK) return;
      onGrab?.();
    }
    moves.push(event);
    onDrag(down);
  }

  function end(event) {
    listening.abort();
    if (moves.length === 0) return;
    swallowClick();
    onRelease(event.type === "pointerup" ? speedAt(event, moves) : 0);
  }

  const answers = { pointermove: move, pointerup: end, pointercancel: end };
  const answer = (event) => event.pointerId === press.pointerId && answers[event.type](event);
  for (const type in answers) window.addEventListener(type, answer, { signal: listening.signal });
}
