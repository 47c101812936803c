// JSON comes from many tools and from hand editing, so nothing in it is taken on trust.

export const asList = (value) => (Array.isArray(value) ? value : []);

/** A number may have been put in quotes. */
export function asNumber(value) {
  if (typeof value === "number") return value;
  return typeof value === "string" && value.trim() ? Number(value) : NaN;
}

/** GIS tools write some tags as numbers or booleans, and those that an object lacks as null. */
export function asTags(properties) {
  if (!properties || typeof properties !== "object") return undefined;
  for (const key in properties) {
    const value = properties[key];
    if (typeof value === "number") properties[key] = String(value);
    else if (typeof value === "boolean") properties[key] = value ? "yes" : "no";
    else if (typeof value !== "string") delete properties[key];
  }
  return properties;
}
