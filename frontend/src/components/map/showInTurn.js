const PER_FRAME = 24;

const waiting = [];

function showSome() {
  for (const picture of waiting.splice(0, PER_FRAME)) picture.hidden = false;
  if (waiting.length > 0) requestAnimationFrame(showSome);
}

/** Spreads many new markers' pictures over a few frames: a browser that paints them all in one stutters. */
export function showInTurn(picture) {
  picture.hidden = true;
  if (waiting.length === 0) requestAnimationFrame(showSome);
  waiting.push(picture);
}
