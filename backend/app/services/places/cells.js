const STEPS = [-1, 0, 1];

/** The number of the square, one degree a side, that holds a position. */
export const cellOf = ({ lat, lon }) => Math.floor(lat + 90) * 360 + (Math.floor(lon + 540) % 360);

export const cellsAround = ({ lat, lon }) =>
  STEPS.flatMap((north) => STEPS.map((east) => cellOf({ lat: lat + north, lon: lon + east })));
