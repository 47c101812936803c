import { ALL_YEAR } from "@campfern/common/season";

import { DAYS, leadingDays } from "./dateRanges.js";

const SHUT = /\b(off|closed)\b/;
const WHOLLY_SHUT = /^(24\/7 |mo-su )?(off|closed)$/;
const ALWAYS = /^(24\/7|week 0?1-5[23])( open)?$/;
const HOLIDAYS_ONLY = /^[ps]h\b/;
const WEEKDAYS_AND_TIMES =
  /\b(mo|tu|we|th|fr|sa|su|ph|sh|open|on|off|closed|sunrise|sunset)\b|\d\d?:\d\d|24\/7|week 0?1-5[23]|[-+:, ]/g;

const withoutComments = (text) => text.replace(/"[^"]*"/g, " ");

const tidy = (text) =>
  withoutComments(text)
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/ ?(\p{Pd}| to ) ?/gu, "-")
    .trim();

/** Splits one rule at its commas, which join dates ("Apr, Sep off"), times, or further rules. */
function splitAtCommas(text) {
  const rules = [];
  for (const piece of text.split(",")) {
    const { days, rest } = leadingDays(piece.trim());
    const last = rules.at(-1);
    if (days && last?.days && !last.rest) {
      Object.assign(last, { days: [...last.days, ...days], rest });
    } else if (!days && last?.rest && !SHUT.test(`${last.rest} ${rest}`) && !ALWAYS.test(rest)) {
      last.more = `${last.more ?? ""},${rest}`;
    } else if (days || rest) {
      rules.push({ days, rest });
    }
  }
  return rules;
}

/** The one unbroken run of open days. A year with two seasons cannot be told as one. */
function onlyRun(isOpen) {
  const starts = DAYS.filter((_, day) => isOpen[day] && !isOpen.at(day - 1));
  if (starts.length !== 1) return undefined;
  return {
    seasonStart: starts[0] === "02-29" ? "03-01" : starts[0],
    seasonEnd: DAYS.find((_, day) => isOpen[day] && !isOpen[(day + 1) % DAYS.length]),
  };
}

/**
 * The season that an `opening_hours` value gives, if it surely gives one. Dates that move (Easter,
 * the first Sunday) or belong to one year give none.
 */
function seasonOfHours(hours) {
  const rules = tidy(hours)
    .split(/;|\|\|/)
    .flatMap(splitAtCommas);
  const isUnclear = ({ days, rest, more = "" }) =>
    (rest + more).replace(WEEKDAYS_AND_TIMES, "") || (!days && WHOLLY_SHUT.test(rest));
  if (rules.some(isUnclear)) return undefined;

  const opening = rules.filter(({ rest }) => !SHUT.test(rest));
  const dated = opening.filter(({ days }) => days);
  const undated = opening.filter(({ days, rest }) => !days && !HOLIDAYS_ONLY.test(rest));
  // In "09:00-18:00; Jul-Aug 08:00-22:00" the dates tell of longer hours, not of a season.
  const namesSeason = dated.some(({ rest }) => undated.length === 0 || !rest);
  const isOpen = DAYS.map(() => !namesSeason);
  for (const { days = [], rest } of rules) {
    const shutsSomeHours = SHUT.test(rest) && !WHOLLY_SHUT.test(rest);
    const opens = !SHUT.test(rest);
    if (!shutsSomeHours) for (const day of days) isOpen[day] = opens;
  }
  if (isOpen.includes(false)) return onlyRun(isOpen);

  const saysAllYear = namesSeason || undated.some(({ rest }) => ALWAYS.test(rest));
  const hasExceptions = hours.includes('"') || (!namesSeason && dated.length > 0);
  return saysAllYear && !hasExceptions ? ALL_YEAR : undefined;
}

export function seasonOf({ opening_hours: hours, seasonal }) {
  const bySeasonal = seasonal === "no" ? ALL_YEAR : seasonal && seasonOfHours(seasonal);
  if (!hours) return bySeasonal;
  const byHours = seasonOfHours(hours);
  // Beside seasonal=summer, "24/7" only says that the gate is never locked.
  return byHours === ALL_YEAR && seasonal ? bySeasonal : byHours;
}

export const isNeverOpen = ({ opening_hours: hours = "" }) => /^(off|closed)$/.test(tidy(hours));
