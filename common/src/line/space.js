import { EARTH_RADIUS_M, toDegrees, toRadians } from "../geo.js";

// A spot is `{ x, y, z }`, in metres from the Earth's centre. Unlike degrees, these behave the same
// at the date line and the poles as anywhere else.

export function toSpot(lat, lon) {
  const fromAxis = EARTH_RADIUS_M * Math.cos(toRadians(lat));
  return {
    x: fromAxis * Math.cos(toRadians(lon)),
    y: fromAxis * Math.sin(toRadians(lon)),
    z: EARTH_RADIUS_M * Math.sin(toRadians(lat)),
  };
}

export const toPosition = ({ x, y, z }) => ({
  lat: toDegrees(Math.atan2(z, Math.hypot(x, y))),
  lon: toDegrees(Math.atan2(y, x)),
});

const squaredGap = (a, b) => (b.x - a.x) ** 2 + (b.y - a.y) ** 2 + (b.z - a.z) ** 2;

/** The way over the ground between two spots that are `straightM` apart through it. */
export const overGroundM = (straightM) =>
  2 * EARTH_RADIUS_M * Math.asin(Math.min(1, straightM / (2 * EARTH_RADIUS_M)));

export const groundBetweenM = (a, b) => overGroundM(Math.sqrt(squaredGap(a, b)));

/** The spot at a `share` of the shortest way over the ground from `a` to `b`. */
export function spotBetween(a, b, share) {
  const angle = groundBetweenM(a, b) / EARTH_RADIUS_M;
  const [ofA, ofB] = [1 - share, share].map((part) => Math.sin(part * angle) / Math.sin(angle));
  return { x: ofA * a.x + ofB * b.x, y: ofA * a.y + ofB * b.y, z: ofA * a.z + ofB * b.z };
}

/** How far from `a` to `b`, from 0 to 1, the straight between them comes nearest to a spot. */
export function nearestShare({ x, y, z }, a, b) {
  const ahead = (x - a.x) * (b.x - a.x) + (y - a.y) * (b.y - a.y) + (z - a.z) * (b.z - a.z);
  return ahead <= 0 ? 0 : Math.min(1, ahead / squaredGap(a, b));
}

/** From a spot to the straight between `a` and `b`. */
export function gapToStraightM(spot, a, b) {
  const share = nearestShare(spot, a, b);
  const x = a.x + share * (b.x - a.x) - spot.x;
  const y = a.y + share * (b.y - a.y) - spot.y;
  const z = a.z + share * (b.z - a.z) - spot.z;
  return Math.sqrt(x * x + y * y + z * z);
}
