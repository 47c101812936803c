import { getDaysInMonth } from "date-fns/getDaysInMonth";

import { dateInAnyYear } from "./format";

function shareOfYear(monthDay, { atEnd }) {
  const date = dateInAnyYear(monthDay);
  const daysGone = date.getDate() - (atEnd ? 0 : 1);
  return (date.getMonth() + daysGone / getDaysInMonth(date)) / 12;
}

/** A season on a line of twelve equal months, as `[from, to]` between 0 and 1: two if it wraps New Year. */
export function seasonSpans({ seasonStart, seasonEnd }) {
  const from = shareOfYear(seasonStart, { atEnd: false });
  const to = shareOfYear(seasonEnd, { atEnd: true });
  if (from < to) return [[from, to]];
  return [
    [0, to],
    [from, 1],
  ];
}
