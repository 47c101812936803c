import { MEASURES } from "./requests.js";

// Valhalla's numbers for each of our manoeuvres. Any other goes straight on.
const NUMBERS = {
  depart: [1, 2, 3],
  arrive: [4, 5, 6],
  slightRight: [9, 18],
  right: [10],
  sharpRight: [11],
  uTurnRight: [12],
  uTurnLeft: [13],
  sharpLeft: [14],
  left: [15],
  slightLeft: [16, 19],
  exitRight: [20],
  exitLeft: [21],
  keepRight: [23],
  keepLeft: [24],
  merge: [25, 37, 38],
  roundabout: [26],
  ferry: [28],
  stairs: [40],
};
const LEAVE_ROUNDABOUT = 27;

const TYPES = new Map(
  Object.entries(NUMBERS).flatMap(([type, numbers]) => numbers.map((number) => [number, type])),
);

const lengthOf = ({ length, time }) => ({
  distanceM: Math.round(length * 1000),
  durationS: Math.round(time),
});

/** A road often has a name and a number, and a sign several towns. */
const firstTwo = (names) => names?.slice(0, 2).join(" / ");
const signTexts = (elements) => elements?.map(({ text }) => text);

function readStep({ type, sign, ...given }) {
  const names = given.begin_street_names ?? given.street_names;
  return {
    type: TYPES.get(type) ?? "straight",
    pointIndex: given.begin_shape_index,
    ...lengthOf(given),
    street: firstTwo(names ?? signTexts(sign?.exit_branch_elements)),
    towards: firstTwo(signTexts(sign?.exit_toward_elements)),
    exit: given.roundabout_exit_count,
    toll: given.toll,
    unpaved: given.rough,
  };
}

/** Entering a roundabout and leaving it are one step, named after the road out. */
function joinRoundabouts(manoeuvres) {
  const joined = [];
  for (const next of manoeuvres) {
    const entry = joined.at(-1);
    if (next.type === LEAVE_ROUNDABOUT && TYPES.get(entry?.type) === "roundabout") {
      const { type, begin_shape_index, roundabout_exit_count } = joined.pop();
      const [length, time] = [entry.length + next.length, entry.time + next.time];
      joined.push({ ...next, type, begin_shape_index, roundabout_exit_count, length, time });
    } else {
      joined.push(next);
    }
  }
  return joined;
}

export function readRoute({ trip: { summary, legs } }) {
  const [{ shape, maneuvers }] = legs;
  return {
    polyline: shape,
    ...lengthOf(summary),
    steps: joinRoundabouts(maneuvers).map(readStep),
  };
}

/** Whether a located road has a limit that the vehicle exceeds, even to reach a place along it. */
export function barsVehicle({ edges }, vehicle) {
  const exceeds = ({ type, value }) =>
    Object.keys(vehicle).some((name) => type === `max_${MEASURES[name]}` && vehicle[name] > value);
  return (edges ?? [])
    .flatMap((edge) => edge.access_restrictions)
    .some((limit) => limit.car && !limit.except_destination && exceeds(limit));
}
