import { boxCentre } from "@campfern/common/geo";

import { asList, asNumber, asTags } from "./looseValues.js";

const pointOf = (position) => [position?.lon, position?.lat].map(asNumber);

const lineOf = (geometry) => (Array.isArray(geometry) ? geometry.map(pointOf) : undefined);

const centreOf = ({ minlon, minlat, maxlon, maxlat }) =>
  boxCentre([minlon, minlat, maxlon, maxlat].map(asNumber));

const memberOf = (member) => ({
  type: member.type,
  ref: asNumber(member.ref),
  role: member.role,
  line: lineOf(member.lat === undefined ? member.geometry : [member]),
});

/** An item of an Overpass reply, from `out center`, `out geom`, `out bb` or plain `out`. */
export function elementOfOverpass(item) {
  const [lon, lat] = pointOf(item.center ?? (item.bounds ? centreOf(item.bounds) : item));
  const line = lineOf(item.geometry);
  return {
    type: item.type,
    id: asNumber(item.id),
    tags: asTags(item.tags),
    lat,
    lon,
    refs: asList(item.nodes).map(asNumber),
    lines: line && [line],
    members: asList(item.members).filter(Boolean).map(memberOf),
  };
}
