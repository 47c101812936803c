import { distanceM } from "@campfern/common/geo";

import { countryAt } from "../places/countries.js";
import { isKnownByItself } from "../places/kinds.js";
import { neighbouringTowns } from "../places/towns.js";
import { findCandidates } from "./candidates.js";
import { readCoordinates } from "./coordinates.js";
import {
  asSpelt,
  nearestNamesakes,
  thoroughly,
  withTypoInPhrase,
  withTypoInWords,
} from "./lookups.js";
import { rank, scoreCandidates } from "./ranking.js";
import { looseReadings, plainReadings } from "./readings.js";

/** With this many matches, what was typed is taken to be what was meant. */
const ENOUGH = 10;
/** The database picks by prominence alone, so it gives a few more than are shown. */
const SPARE_CANDIDATES = 5;

/** A mistyped town with fewer letters is, by chance, the start of many campsites' names. */
const SHORT_TEXT_LETTERS = 7;

function seemsRightlySpelt({ words }, matches) {
  const isShort = words.join("").length < SHORT_TEXT_LETTERS;
  return matches.filter(({ kind }) => !isShort || kind !== "campsite").length >= ENOUGH;
}

/** Looks in up to three rounds, each more forgiving and more costly than the last. */
async function findByName(ctx, { q, near, language, limit }) {
  const plain = plainReadings(q);
  if (plain.length === 0) return [];

  const keep = Math.max(limit, ENOUGH) + SPARE_CANDIDATES;
  let found = [];
  async function lookUp(readings, lookups) {
    const candidates = await findCandidates(ctx, lookups, { near, language, keep });
    found = rank([...found, ...scoreCandidates(candidates, readings)], near);
  }

  await lookUp(plain, [...plain.flatMap(asSpelt), ...(near ? [nearestNamesakes(plain)] : [])]);
  const visible = found.filter(({ isVisibleMatch }) => isVisibleMatch);
  const [typed] = plain;
  if (seemsRightlySpelt(typed, visible)) return found;

  if (visible.length >= ENOUGH) {
    const [wholeNames] = await withTypoInPhrase(ctx, [typed]);
    await lookUp([typed], [wholeNames]);
    return found;
  }

  const loose = looseReadings(q);
  const all = [...plain, ...loose];
  await lookUp(all, [...loose.flatMap(asSpelt), ...(await withTypoInPhrase(ctx, [typed]))]);
  if (found.length > 0) return found;

  await lookUp(all, [
    thoroughly(typed),
    ...(await withTypoInWords(ctx, typed)),
    ...(await withTypoInPhrase(ctx, all.slice(1))),
  ]);
  return found;
}

function placeAt(position) {
  const name = [position.lat, position.lon].map((angle) => Number(angle.toFixed(5))).join(", ");
  return { id: name, name, kind: "position", ...position, country: countryAt(position) };
}

/** The places and campsites that `q` may stand for, likeliest first. */
export async function geocode(ctx, query) {
  const { q, near, language, limit } = query;
  const position = readCoordinates(q);
  const found = position ? [placeAt(position)] : (await findByName(ctx, query)).slice(0, limit);

  const unplaced = found.filter(({ kind }) => kind !== "campsite" && !isKnownByItself(kind));
  const towns = await neighbouringTowns(ctx, unplaced, language);
  const items = found.map((place) => {
    const { id, name, kind, lat, lon, country } = place;
    return {
      id,
      name,
      kind,
      lat,
      lon,
      country,
      nearTown: place.nearTown ?? towns[unplaced.indexOf(place)] ?? undefined,
      distanceM: near && Math.round(distanceM(near, place)),
      campsiteId: kind === "campsite" ? id : undefined,
    };
  });
  return { items, nextCursor: null };
}
