import { getDaysInMonth } from "date-fns/getDaysInMonth";

import { dateInAnyYear } from "./format";

// A day of the year is MM-DD, and a month is its MM.

const countTo = (last) =>
  Array.from({ length: last }, (_, index) => String(index + 1).padStart(2, "0"));

export const MONTHS = countTo(12);

export const monthOf = (day) => day.slice(0, 2);

export const daysOf = (month) =>
  countTo(getDaysInMonth(dateInAnyYear(`${month}-01`))).map((date) => `${month}-${date}`);

/** The same date in another month. A month's last day stays the last. */
export function movedToMonth(day, month) {
  const [from, to] = [daysOf(monthOf(day)), daysOf(month)];
  return day === from.at(-1) ? to.at(-1) : (to[from.indexOf(day)] ?? to.at(-1));
}
