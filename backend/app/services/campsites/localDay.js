const formats = new Map();

/** The date in a time zone, as MM-DD. */
export function localDay(timeZone, time = new Date()) {
  if (!formats.has(timeZone)) {
    const digits = { month: "2-digit", day: "2-digit" };
    formats.set(timeZone, new Intl.DateTimeFormat("en-US", { timeZone, ...digits }));
  }
  return formats.get(timeZone).format(time).replace("/", "-");
}
