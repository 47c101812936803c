/** A template tag for SVG path data, which keeps its numbers short. */
export const path = (words, ...numbers) =>
  String.raw(words, ...numbers.map((number) => Math.round(number * 10) / 10));

export const oval = (x, y, rx, ry = rx) =>
  path`M${x - rx} ${y}a${rx} ${ry} 0 1 1 ${2 * rx} 0a${rx} ${ry} 0 1 1 ${-2 * rx} 0Z`;

/** A bar with round ends, centred on x. */
export const bar = (x, y, width, r) =>
  path`M${x - width / 2} ${y - r}h${width}a${r} ${r} 0 0 1 0 ${2 * r}h${-width}a${r} ${r} 0 0 1 0 ${-2 * r}Z`;
