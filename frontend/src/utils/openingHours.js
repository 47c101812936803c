const DAYS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];
const NOTATION = new Set([...DAYS, ...MONTHS, "PH", "SH", "off", "closed", "sunrise", "sunset"]);
const WORD = /\p{L}+/gu;

/**
 * Names the days and months of OpenStreetMap's notation in the reader's language. Someone's own
 * words stay as they are, since "Mar" is Tuesday in Spanish.
 */
export function openingHoursText(hours, format) {
  if (!hours.match(WORD)?.every((word) => NOTATION.has(word))) return hours;
  return hours.replace(WORD, (word) => {
    if (DAYS.includes(word)) return format.weekday(DAYS.indexOf(word));
    return MONTHS.includes(word) ? format.month(MONTHS.indexOf(word)) : word;
  });
}
