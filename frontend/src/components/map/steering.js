/**
 * Makes a `setView` for a Leaflet map that waits for the move under way. Leaflet's own ignores a
 * view that is set during a zoom's animation.
 */
export function createSteering(map) {
  let [isMoving, isZooming, waiting] = [false, false, null];

  function goOn() {
    if (isMoving || isZooming || !waiting) return;
    const view = waiting;
    [isMoving, waiting] = [true, null];
    map.setView(...view);
  }

  map.on({
    zoomanim: () => (isZooming = true),
    zoomend: () => (isZooming = false),
    moveend() {
      isMoving = false;
      goOn();
    },
  });

  return (...view) => {
    waiting = view;
    goOn();
  };
}
