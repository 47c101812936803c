import * as z from "zod";

import { wrapBox, wrapLongitude } from "../geo.js";
import { latitude } from "./fields.js";

// A query string holds only text. Each of these takes that text, or the value that it stands for.

const fromText = (read) => (schema) =>
  z.preprocess((value) => (typeof value === "string" ? read(value.trim()) : value), schema);

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

export const numberParam = fromText((text) => (DECIMAL.test(text) ? Number(text) : text));

export const listParam = fromText((text) =>
  text ? text.split(",").map((item) => item.trim()) : [],
);

export const flagParam = z.union([z.boolean(), z.stringbool()]);

const MAX_TURNS_ROUND_WORLD = 100;

const lat = numberParam(latitude);
const lon = numberParam(
  z
    .number()
    .min(-360 * MAX_TURNS_ROUND_WORLD)
    .max(360 * MAX_TURNS_ROUND_WORLD),
);

/** A fault in any of the numbers is reported as a fault of the whole field. */
function numbers(...parts) {
  const tuple = z.tuple(parts);
  return listParam(z.custom((value) => tuple.safeParse(value).success).pipe(tuple));
}

export const positionParam = numbers(lat, lon)
  .transform((pair) => ({
    lat: pair[0],
    lon: wrapLongitude(pair[1]),
  }))
  .describe("lat,lon");

export const boxParam = numbers(lon, lat, lon, lat)
  .refine(([, south, , north]) => south <= north)
  .transform(wrapBox)
  .describe("west,south,east,north");
