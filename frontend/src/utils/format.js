import { isAllYear } from "@campfern/common/season";
import { millisecondsInMinute, millisecondsInWeek } from "date-fns/constants";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { formatDistanceToNowStrict } from "date-fns/formatDistanceToNowStrict";
import { intlFormat } from "date-fns/intlFormat";
import { startOfToday } from "date-fns/startOfToday";

import { joinApart } from "./textDirection";

const METRES_IN = { m: 1, km: 1000, ft: 0.3048, yd: 0.9144, mi: 1609.344 };

const METRIC = { short: "m", long: "km" };
const BRITISH = { short: "yd", long: "mi" };
const AMERICAN = { short: "ft", long: "mi" };
const ROAD_UNITS = { GB: BRITISH, GG: BRITISH, IM: BRITISH, JE: BRITISH, US: AMERICAN };

const LEAP_YEAR = 2024;

/** A season's MM-DD as a date. The year is one in which 02-29 exists. */
export function dateInAnyYear(monthDay) {
  const [month, day] = monthDay.split("-").map(Number);
  return new Date(LEAP_YEAR, month - 1, day);
}

/**
 * How figures and dates are written for a language and the device's region. Units are texts, not
 * Intl's `unit` style, which Hermes does not give faithfully on every phone.
 */
export function createFormats({ t, language, region, dateLocale }) {
  // Seasons are Gregorian dates, and counts inside texts use 0 to 9, whatever the region prefers.
  const locale = `${[language, region].filter(Boolean).join("-")}-u-ca-gregory-nu-latn`;

  // Making a NumberFormat is slow on phones, and a list asks for the same few again and again.
  const numberFormats = {};
  function number(value, maximumFractionDigits = 2, minimumFractionDigits = 0) {
    const digits = `${minimumFractionDigits}-${maximumFractionDigits}`;
    numberFormats[digits] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits,
      maximumFractionDigits,
    });
    return numberFormats[digits].format(value);
  }

  const measure = (value, unit, decimals) =>
    unbroken(t(`ui.units.${unit}`, { value: number(value, decimals) }));

  const { short, long } = ROAD_UNITS[region] ?? METRIC;

  function distance(metres) {
    const near = Math.round(metres / METRES_IN[short] / 10) * 10;
    if (near < 1000) return measure(near, short);
    const far = metres / METRES_IN[long];
    return measure(far, long, far < 10 ? 1 : 0);
  }

  const dated = (moment, parts) => intlFormat(moment, parts, { locale });

  const date = (moment) => dated(moment, { day: "numeric", month: "short", year: "numeric" });

  const elapsed = (moment) =>
    formatDistanceToNowStrict(moment, {
      locale: dateLocale,
      addSuffix: true,
      roundingMethod: "floor",
    });

  function ago(moment) {
    // Negative when the device's clock is behind the server's.
    const age = Date.now() - new Date(moment);
    if (age < millisecondsInMinute) return t("ui.justNow");
    if (age >= millisecondsInWeek) return date(moment);
    return elapsed(moment);
  }

  /** For the middle of a sentence, where only how fresh something is matters. */
  function roughlyAgo(moment) {
    const time = new Date(moment);
    if (time >= startOfToday()) return t("answers.today");
    const isWeeksOld = Date.now() - time >= 2 * millisecondsInWeek;
    const isLastMonth = differenceInCalendarMonths(Date.now(), time) === 1;
    return isWeeksOld && isLastMonth ? t("answers.lastMonth") : elapsed(time);
  }

  const clock = new Intl.DateTimeFormat(locale, { hour: "numeric", minute: "2-digit" });

  const dayOfYear = (monthDay) =>
    dated(dateInAnyYear(monthDay), { day: "numeric", month: "short" });

  return {
    number,
    measure,
    distance,
    longUnitM: METRES_IN[long],
    rating: (value) => number(value, 1, 1),
    date,
    ago,
    roughlyAgo,
    time: (moment) => clock.format(new Date(moment)),
    monthInitial: (index) => dated(new Date(LEAP_YEAR, index), { month: "narrow" }),
    month: (index) => dated(new Date(LEAP_YEAR, index), { month: "short" }),
    // That year began on a Monday.
    weekday: (index) => dated(new Date(LEAP_YEAR, 0, 1 + index), { weekday: "short" }),
    dayOfYear,
    season: (start, end) =>
      isAllYear({ seasonStart: start, seasonEnd: end })
        ? t("ui.allYear")
        : t("ui.range", { start: unbroken(dayOfYear(start)), end: unbroken(dayOfYear(end)) }),
  };
}

/** Keeps a date, a measure or a duration on one line. */
export const unbroken = (text) => text?.replaceAll(" ", "\u00a0");

/** Lets a text wrap anywhere but between a figure and the unit after it. */
export const unitsAttached = (text) => text.replace(/(\d) /g, "$1\u00a0");

/** Keeps a phone number's groups of digits in order inside right-to-left text. */
export const leftToRight = (text) => `\u2066${text}\u2069`;

/** Short facts on one line, leaving out those that are missing. */
export const dotted = (...parts) => joinApart(parts.filter(Boolean), " · ");

/** With a decimal point in every language, which is what a satnav or a search box takes. */
export const coordinates = ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
