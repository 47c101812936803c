// Geometry on [lon, lat] points that takes the Earth as flat. That is near enough between
// neighbouring towns, and quick enough for a million points. Angles run anticlockwise from east.
import { toRadians } from "@campfern/common/geo";

const KM_PER_DEGREE = 111.2;

const kmPerDegreeEast = (lat) => KM_PER_DEGREE * Math.cos(toRadians(lat));
const eastKm = (from, to) => (to[0] - from[0]) * kmPerDegreeEast((from[1] + to[1]) / 2);
const northKm = (from, to) => (to[1] - from[1]) * KM_PER_DEGREE;

export const kmBetween = (a, b) => Math.sqrt(eastKm(a, b) ** 2 + northKm(a, b) ** 2);

export const isWithin = (km, a, b) => Math.abs(northKm(a, b)) < km && kmBetween(a, b) < km;

export const angleTo = (from, to) => Math.atan2(northKm(from, to), eastKm(from, to));

export const midpoint = (a, b, share = 0.5) => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

/** The point `aheadKm` from `point` in the direction `angle`, and then `leftKm` to the left. */
export function walk(point, angle, aheadKm, leftKm = 0) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return [
    point[0] + (aheadKm * cos - leftKm * sin) / kmPerDegreeEast(point[1]),
    point[1] + (aheadKm * sin + leftKm * cos) / KM_PER_DEGREE,
  ];
}

export const boxAround = (point, km) => [...walk(point, 0, -km, -km), ...walk(point, 0, km, km)];

export const boxesMeet = (a, b) => a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];

/** An irregular round shape that reaches between a third of `radiusKm` and all of it. */
export function createBlob(dice, centre, radiusKm) {
  const [oval, lobes, coves, nicks] = Array.from({ length: 4 }, dice.angle);
  const reach = (angle) =>
    radiusKm *
    (0.68 +
      0.15 * Math.sin(2 * angle + oval) +
      0.1 * Math.sin(3 * angle + lobes) +
      0.05 * Math.sin(5 * angle + coves) +
      0.02 * Math.sin(11 * angle + nicks));
  const edge = (angle, beyondKm = 0) => walk(centre, angle, reach(angle) + beyondKm);
  return {
    centre,
    radiusKm,
    edge,
    ring: () => Array.from({ length: 121 }, (_, i) => edge(((i % 120) * Math.PI) / 60)),
    holds: (point, marginKm = 0) =>
      isWithin(radiusKm + marginKm, centre, point) &&
      isWithin(reach(angleTo(centre, point)) + marginKm, centre, point),
  };
}
