/** Left to itself, Valhalla starts from a road as much as 35 km away. */
export const MAX_OFF_ROAD_M = 2000;

const COSTINGS = { car: "auto", bike: "bicycle", foot: "pedestrian" };

/** Valhalla's word for each of a vehicle's measures. */
export const MEASURES = {
  heightM: "height",
  widthM: "width",
  lengthM: "length",
  weightT: "weight",
};

/** A search around the pole itself runs off Valhalla's grid. */
const NORTHERNMOST = 89.9;

const nearRoad = ({ lat, lon }) => ({
  lat: Math.min(lat, NORTHERNMOST),
  lon,
  search_cutoff: MAX_OFF_ROAD_M,
});

export function tripRequest({ from, to, mode, vehicle }) {
  const size = Object.entries(vehicle ?? {}).map(([name, value]) => [MEASURES[name], value]);
  return {
    locations: [from, to].map(nearRoad),
    costing: COSTINGS[mode],
    costing_options: { auto: Object.fromEntries(size) },
    // The app words the steps itself.
    directions_type: "maneuvers",
  };
}

const onRoadBetween = (a, b) => ({
  lat: (a[0] + b[0]) / 2,
  lon: (a[1] + b[1]) / 2,
  search_cutoff: 5,
  node_snap_tolerance: 0,
  minimum_reachability: 0,
});

/** Asks about the very roads that a line starts and ends on. */
export const endRoadsRequest = (points) => ({
  locations: [points.slice(0, 2), points.slice(-2)].map((pair) => onRoadBetween(...pair)),
  costing: COSTINGS.car,
});
