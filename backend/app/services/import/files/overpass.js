import { boxCentre } from "@campfern/common/geo";

import { asList, asTags } from "./looseValues.js";

const lineOf = (geometry) => asList(geometry).map((point) => [point?.lon, point?.lat]);

const centreOf = ({ minlon, minlat, maxlon, maxlat }) =>
  boxCentre([minlon, minlat, maxlon, maxlat]);

function memberOf({ type, ref, role, geometry, lat, lon }) {
  const points = lat === undefined ? geometry : [{ lat, lon }];
  return { type, ref, role, line: points && lineOf(points) };
}

/** An item of an Overpass reply, from `out center`, `out geom`, `out bb` or plain `out`. */
export function elementOfOverpass(item) {
  const { lat, lon } = item.center ?? (item.bounds ? centreOf(item.bounds) : item);
  return {
    type: item.type,
    id: item.id,
    tags: asTags(item.tags),
    lat,
    lon,
    refs: asList(item.nodes).filter(Number.isInteger),
    lines: item.geometry && [lineOf(item.geometry)],
    members:
      item.members &&
      asList(item.members)
        .filter((member) => Number.isInteger(member?.ref))
        .map(memberOf),
  };
}
