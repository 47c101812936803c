import { lookUpLines } from "./files/lookUpLines.js";
import { shapeOf } from "./shapes.js";
import { readCampsite } from "./tags/campsite.js";
import { facilitiesGivenBy } from "./tags/facilities.js";
import { readPlace } from "./tags/place.js";

/** What an object may be, and how many stretches of each of its ways are enough to place it. */
const SORTS = [
  { sort: "campsite", read: readCampsite, detail: Infinity },
  { sort: "place", read: readPlace, detail: 12 },
  { sort: "facility", read: facilitiesGivenBy, detail: 4 },
];

/** Editors give objects that are not in OpenStreetMap negative ids, which change with each save. */
const osmIdOf = ({ type, id }) =>
  ["node", "way", "relation"].includes(type) && Number.isSafeInteger(id) && id > 0
    ? [type, id].join("/")
    : null;

function recognise(element) {
  for (const { sort, read, detail } of SORTS) {
    const reading = read(element.tags);
    if (reading) return { sort, reading, detail, osmId: osmIdOf(element) };
  }
}

/** The members that place a relation: those that form its edge, if any do. */
function placingMembers({ members, tags }) {
  if (!members?.length) return undefined;
  // The members of a type=site relation that have no role are its buildings.
  const roles = tags.type === "site" ? ["perimeter"] : ["outer", "inner", ""];
  const edge = members.filter(({ type, role }) => type === "way" && roles.includes(role));
  return edge.length > 0 ? edge : members.filter(({ type }) => type !== "relation");
}

const ownLines = (element, members) =>
  element.lines ??
  (members?.some(({ line }) => line) ? members.map(({ line = [] }) => line) : null);

/**
 * Streams a file, and calls `onObject({ sort, osmId, reading }, shape)` for each campsite, place and
 * facility in it. `onRead(pass, bytes)` follows each pass through the file.
 */
export async function readObjects({ readPass }, { onObject, onRead }) {
  const unplaced = [];
  let hasBareNodes = false;
  for await (const elements of readPass({ onRead: (bytes) => onRead("all", bytes) })) {
    for (const element of elements) {
      const object = element.tags && recognise(element);
      hasBareNodes ||= !object && element.type === "node";
      if (!object) continue;
      const { lat, lon, refs } = element;
      const members = placingMembers(element);
      const lines = ownLines(element, members);
      if (lines || !(members ?? refs)?.length) onObject(object, shapeOf(lines ?? [], element));
      else unplaced.push({ ...object, lat, lon, refs, members });
    }
  }

  // A reply to `out center` lists the ids of each way's nodes, but holds none of those nodes.
  const readAgain = (only) =>
    hasBareNodes ? readPass({ only, withTags: false, onRead: (bytes) => onRead(only, bytes) }) : [];
  for await (const [object, lines] of lookUpLines(readAgain, unplaced)) {
    onObject(object, shapeOf(lines, object));
  }
}
