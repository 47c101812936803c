import { position } from "@campfern/common/schemas/fields";
import { asciiDigits, withoutInvisibles } from "@campfern/common/text";

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;

/** Where links to maps hold a position. A link's pin comes before the middle of its view. */
const IN_LINKS = [
  `^GEO:(?!0,0\\?)${DECIMAL},${DECIMAL}`,
  `!3D${DECIMAL}!4D${DECIMAL}`,
  `[?&]MLAT=${DECIMAL}&MLON=${DECIMAL}`,
  `[?&](?:Q|QUERY|LL|COORDINATE|DESTINATION)=${DECIMAL}(?:,|%2C)(?:\\+|%20)?${DECIMAL}`,
  `/@${DECIMAL},${DECIMAL}`,
  `#MAP=[\\d.]+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern));

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
// Minutes and seconds need a degree sign or a compass letter, or any two numbers would be an angle.
const MINUTES_AND_SECONDS = `${NUMBER}(?:(?: ?' ?| )${NUMBER}(?: ?")?| ?')?`;
const SIGNED = `[-+]?${NUMBER}(?: ?°(?: ?${MINUTES_AND_SECONDS})?)?`;
const UNSIGNED = `${NUMBER}(?:(?: ?° ?| )${MINUTES_AND_SECONDS}| ?°)?`;

const PAIRS = [
  [SIGNED, "(?: ?[,;/] ?| )"],
  [`[NSEW] ?${UNSIGNED}`, " ?[,;/]? ?"],
  [`${UNSIGNED} ?[NSEW]`, " ?[,;/]? ?"],
].map(([angle, gap]) => new RegExp(`^(${angle})${gap}(${angle})$`));

const plainly = (text) =>
  asciiDigits(withoutInvisibles(text))
    .toUpperCase()
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, "-")
    .replace(/[،，、]/g, ",")
    .replace(/[٫．]/g, ".");

const withoutLabels = (text) =>
  text
    .replace(/\b(GPS|LAT(ITUDE)?|LONG(ITUDE)?|LON|LNG)\b[.:= ]*|[()[\]]/g, " ")
    .replace(/\s+/g, " ")
    .trim();

function degreesOf(angle) {
  const parts = angle.match(/[\d.,]+/g).map((part) => Number(part.replace(",", ".")));
  const [degrees, minutes = 0, seconds = 0] = parts;
  if (minutes >= 60 || seconds >= 60 || !parts.slice(0, -1).every(Number.isInteger)) return NaN;
  return (/[-SW]/.test(angle) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function readPair(text) {
  // "42,5" and "12 34" are more likely half-typed, or part of a name.
  if (/^[-+]?\d+[, ]\d+$/.test(text)) return null;
  const angles = PAIRS.map((pair) => text.match(pair)?.slice(1)).find(Boolean);
  if (!angles) return null;
  const [lat, lon] = /[EW]/.test(angles[0]) ? angles.reverse() : angles;
  return /[EW]/.test(lat) || /[NS]/.test(lon) ? null : [degreesOf(lat), degreesOf(lon)];
}

const readLink = (text) =>
  IN_LINKS.map((pattern) => text.match(pattern)?.slice(1).map(Number)).find(Boolean);

/** The `{ lat, lon }` that typed coordinates or a pasted link to a map stand for, or else null. */
export function readCoordinates(typed) {
  const text = plainly(typed);
  const pair = readLink(text) ?? readPair(withoutLabels(text));
  return pair && (position.safeParse({ lat: pair[0], lon: pair[1] }).data ?? null);
}
