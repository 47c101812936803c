const STEPS = [-1, 0, 1];

/** The number of the square, one degree a side, that holds a position. */
export const cellOf = ({ lat, lon }) => Math.floor(lat + 90) * 360 + (Math.floor(lon + 540) % 360);

export const cellsAround = ({ lat, lon }) =>
  STEPS.flatMap((north) => STEPS.map((east) => cellOf({ lat: lat + north, lon: lon + east })));

const zeroIfTiny = (degrees) => (Math.abs(degrees) < 1e-9 ? 0 : degrees);

/** A position that PostgreSQL can calculate with: it treats an underflow as an error. */
export const calculable = ({ lat, lon }) => ({ lat: zeroIfTiny(lat), lon: zeroIfTiny(lon) });
