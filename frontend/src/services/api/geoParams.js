/** Six decimals are a tenth of a metre. */
const shortened = (degrees) => degrees.map((value) => Number(value.toFixed(6)));

/** A query with its box and position as the API takes them. */
export const geoParams = ({ box, near, ...query }) => ({
  ...query,
  bbox: box && shortened(box),
  near: near && shortened([near.lat, near.lon]),
});
