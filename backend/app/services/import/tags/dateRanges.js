// In English, and as mappers slip into German, French and Dutch.
const MONTHS = [
  "jan|january|januar|janvier",
  "feb|february|februar|février",
  "mar|march|märz|mars",
  "apr|april|avr|avril",
  "may|mai|mei",
  "jun|june|juni|juin",
  "jul|july|juli|juillet",
  "aug|august|août",
  "sep|sept|september|septembre",
  "oct|october|okt|oktober|octobre",
  "nov|november|novembre",
  "dec|december|dez|dezember|décembre",
];
const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const monthAndDay = (month, day) =>
  [month, day].map((number) => String(number).padStart(2, "0")).join("-");

/** Every MM-DD of a leap year. A "day" is a place in this list. */
export const DAYS = MONTH_LENGTHS.flatMap((length, month) =>
  Array.from({ length }, (_, day) => monthAndDay(month + 1, day + 1)),
);

const MONTH = `(?:${MONTHS.join("|")})(?!\\p{L})`;
// Not the hour of a time, nor the 24 of 24/7.
const DAY = "\\d\\d?(?![\\d/]|:\\d\\d(?!:))";
const DATE = `\\d\\d?\\.\\d\\d?\\.|${DAY}\\.? ?${MONTH}|${MONTH}(?: ?${DAY})?`;
const LEADING_RANGE = new RegExp(`^(${DATE})(?:-(${DATE}|(?<=\\d-)${DAY}))? ?:? ?(?!-)`, "u");

/** Reads "apr", "apr 15", "15 apr", "15.04." or a bare "15". */
function readDate(text) {
  const [day, month] = text.match(/\d+/g)?.map(Number) ?? [];
  const [name] = text.match(/\p{L}+/u) ?? [];
  if (!name) return { day, month };
  return { day, month: MONTHS.findIndex((names) => names.split("|").includes(name)) + 1 };
}

/** Splits lower-case `text` into the `days` of the date range that it starts with, and the `rest`. */
export function leadingDays(text) {
  const [range, fromText, toText = fromText] = text.match(LEADING_RANGE) ?? [];
  if (!range) return { rest: text };
  const from = readDate(fromText);
  const { month = from.month, day = MONTH_LENGTHS[month - 1] } = readDate(toText);
  const first = DAYS.indexOf(monthAndDay(from.month, from.day ?? 1));
  // "Sep 31" is a common way to write the end of September.
  const last = DAYS.indexOf(monthAndDay(month, day === 31 ? MONTH_LENGTHS[month - 1] : day));
  if (first < 0 || last < 0) return { rest: text };
  const length = ((last - first + DAYS.length) % DAYS.length) + 1;
  return {
    days: Array.from({ length }, (_, offset) => (first + offset) % DAYS.length),
    rest: text.slice(range.length),
  };
}
