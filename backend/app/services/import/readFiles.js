import { OperatorError } from "../../core/errors.js";
import { openSource } from "./files/openSource.js";
import { namingFile } from "./files/problems.js";
import { MappedSite } from "./mappedSite.js";
import { readObjects } from "./readObjects.js";
import { adoptOutline, spotOf } from "./shapes.js";

const STEPS = {
  all: "Reading",
  way: "Finding the ways of outlines in",
  node: "Placing outlines in",
};

/** Looks at the start of every file first, so that one mistyped name does not waste a long read. */
async function openAll(files) {
  const [sources, problems] = [[], []];
  for (const file of files) {
    try {
      sources.push(await namingFile(file, () => openSource(file)));
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      problems.push(error.message);
    }
  }
  if (problems.length > 0) throw new OperatorError(problems.join("\n"));
  return sources;
}

function addCampsite({ sites, tally }, { osmId, reading }, shape) {
  if (!shape) return tally.campsites.skip("unplaced");
  const site = new MappedSite(osmId, reading, shape);
  const key = osmId ?? spotOf(site, reading.facts.name);
  const earlier = sites.get(key);
  if (earlier) {
    tally.campsites.skip("repeated");
    adoptOutline(site, earlier.outline);
  }
  sites.set(key, site);
}

function addPlace({ places, tally }, { osmId, reading }, shape) {
  if (!reading.name) return tally.places.skip("unnamed");
  // The corner of a province that reaches into an extract is not where the province is.
  if (!shape || shape.isRough) return tally.places.skip("unplaced");
  const key = osmId ?? spotOf(shape, reading.name);
  if (places.has(key)) tally.places.skip("repeated");
  places.set(key, Object.assign(reading, shape, { osmId: key, lacksId: !osmId }));
}

function addFacility({ facilities }, { reading }, shape) {
  if (shape) facilities.push({ lat: shape.lat, lon: shape.lon, gives: reading });
}

const ADD = { campsite: addCampsite, place: addPlace, facility: addFacility };

/** One file may give an object with its id, and another the same object without. */
function dropCopiesWithoutId({ sites, tally }) {
  if (![...sites.values()].some(({ osmId }) => !osmId)) return;
  for (const site of sites.values()) {
    if (site.osmId && sites.delete(spotOf(site, site.facts.name))) tally.campsites.skip("repeated");
  }
}

/**
 * Reads every file, and resolves to the `sites` and `places` by their ids, the `facilities`, and the
 * `emptyFiles` that hold none of these. Of an object in two files, the later one counts.
 */
export async function readFiles(files, { tally, onProgress }) {
  const found = { sites: new Map(), places: new Map(), facilities: [], emptyFiles: [], tally };
  for (const source of await openAll(files)) {
    const { file, size } = source;
    let isEmpty = true;
    const onRead = (pass, done) =>
      onProgress({ step: `${STEPS[pass]} ${file}`, done, total: size });
    const onObject = (object, shape) => {
      isEmpty = false;
      ADD[object.sort](found, object, shape);
    };
    await namingFile(file, () => readObjects(source, { onObject, onRead }));
    if (isEmpty) found.emptyFiles.push(file);
  }
  dropCopiesWithoutId(found);
  return found;
}
