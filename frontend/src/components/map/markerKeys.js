// A pin is made afresh when it is chosen and when it is let go, so it is known by its label and place.
let pressedLast = null;

/** Lets the keyboard press a Leaflet marker, and has the focus come back when its preview closes. */
export function answerKeys(marker, press) {
  const element = marker.getElement();
  const identity = `${element.ariaLabel} ${marker.getLatLng()}`;
  if (identity === pressedLast && document.activeElement === document.body) {
    element.focus({ preventScroll: true });
  }
  marker.on("keydown", ({ originalEvent }) => {
    if (!["Enter", " "].includes(originalEvent.key)) return;
    originalEvent.preventDefault();
    pressedLast = identity;
    window.addEventListener("pointerdown", () => (pressedLast = null), { once: true });
    press();
  });
}
