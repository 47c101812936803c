import * as z from "zod";

import {
  FACILITIES,
  PRICE_BANDS,
  RESTRICTIONS,
  SIZE_LIMIT_RANGES,
  SUITABILITY,
} from "../campsite.js";
import { MAX_DESCRIPTION_LENGTH } from "../community.js";
import { readPhone, readWebsite } from "../contact.js";
import { id, latitude, line, longitude, position, prose, typedNumber } from "./fields.js";

/** A fact that is null, or left blank, becomes not known. */
const fact = (schema) =>
  z.preprocess((value) => (value?.trim?.() === "" ? null : value), schema.nullable());

const readBy = (read, error) =>
  line({ max: 300, error })
    .overwrite((typed) => read(typed) ?? "")
    .min(1, error);

export const yesOrNo = z.boolean().nullable();
export const facilityList = z.array(z.enum(FACILITIES)).max(FACILITIES.length);
export const campsiteName = line({ min: 2, max: 100, error: "rules.campsiteName" });

const shortText = fact(line({ max: 255, error: "rules.shortText" }));
const measure = (name) => fact(typedNumber({ ...SIZE_LIMIT_RANGES[name], error: `rules.${name}` }));

// 2000 was a leap year.
const dayOfYear = z.string().refine((day) => z.regexes.date.test(`2000-${day}`), "rules.day");

/** The rule for each fact, in an owner's edit and in a camper's correction alike. */
export const FACT_RULES = {
  name: campsiteName,
  lat: latitude,
  lon: longitude,
  ...Object.fromEntries([...SUITABILITY, ...FACILITIES].map((name) => [name, yesOrNo])),
  facilities: facilityList,
  missingFacilities: facilityList,
  restrictions: z
    .array(z.enum(RESTRICTIONS))
    .overwrite((given) => RESTRICTIONS.filter((name) => given.includes(name))),
  priceBand: z.literal(PRICE_BANDS).nullable(),
  seasonStart: fact(dayOfYear),
  seasonEnd: fact(dayOfYear),
  phone: fact(readBy(readPhone, "rules.phone")),
  website: fact(readBy(readWebsite, "rules.website")),
  description: fact(prose({ max: MAX_DESCRIPTION_LENGTH, error: "rules.description" })),
  charge: shortText,
  openingHours: shortText,
  maxStay: shortText,
  stars: z.int().min(1).max(5).nullable(),
  maxHeightM: measure("maxHeightM"),
  maxWidthM: measure("maxWidthM"),
  maxLengthM: measure("maxLengthM"),
  maxWeightT: measure("maxWeightT"),
};

export const PAIR_RULES = {
  position,
  season: z
    .object({ seasonStart: FACT_RULES.seasonStart, seasonEnd: FACT_RULES.seasonEnd })
    .refine(({ seasonStart, seasonEnd }) => !seasonStart === !seasonEnd, "rules.day"),
};

export const NOT_BOTH_WAYS = z.refine(
  ({ facilities, missingFacilities }) =>
    !facilities?.some((name) => missingFacilities?.includes(name)),
  { path: ["missingFacilities"] },
);

export const campsiteChanges = z
  .object({ ...FACT_RULES, coverPhotoId: id.nullable(), status: z.enum(["active", "hidden"]) })
  .partial()
  .check(NOT_BOTH_WAYS);
