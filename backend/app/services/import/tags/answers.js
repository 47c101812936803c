const YES =
  /^(yes|y|true|only|designated|dedicated|allowed|permissive|public|customers?|free|fee|separated?)$/;
const NO = /^(no|none|false|not allowed|0)$/;

export const A_COUNT = /^[1-9]\d*$/;

/** The parts of a value such as "wlan;terminal", in lower case. */
export const partsOf = (value) => value?.toLowerCase().split(/\s*[;,/]\s*/) ?? [];

/** Reads a tag as true, false or nothing. `alsoYes` matches the tag's own ways to say yes. */
export function answer(value, alsoYes) {
  if (value === undefined) return undefined;
  const parts = partsOf(value);
  const saysYes = parts.some((part) => YES.test(part) || alsoYes?.test(part));
  const saysNo = parts.some((part) => NO.test(part));
  return saysYes === saysNo ? undefined : saysYes;
}
