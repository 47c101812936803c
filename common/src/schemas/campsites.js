import * as z from "zod";

import { FACILITIES, PRICE_BANDS, SORTS, SUITABILITY } from "../campsite.js";
import { WORLD } from "../geo.js";
import { id, MAX_PAGE_SIZE, pageQuery } from "./fields.js";
import { boxParam, flagParam, listParam, numberParam, positionParam } from "./params.js";

const MAX_RADIUS_KM = 20_000;
export const MAX_ZOOM = 24;

/** A filter that is missing, false or an empty list lets every campsite through. */
export const campsiteFilters = z
  .object({
    ...Object.fromEntries(SUITABILITY.map((name) => [name, flagParam])),
    includeUnknown: flagParam,
    minRating: numberParam(z.number().min(1).max(5).multipleOf(0.5)),
    facilities: listParam(z.array(z.enum(FACILITIES))),
    priceBands: listParam(z.array(numberParam(z.literal(PRICE_BANDS)))),
    openNow: flagParam,
    radiusKm: numberParam(z.number().positive().max(MAX_RADIUS_KM)),
  })
  .partial();

export const detailQuery = z.object({ near: positionParam.optional() });

export const batchQuery = z.object({ ids: listParam(z.array(id).max(MAX_PAGE_SIZE)) });

const filteredQuery = (shape) =>
  campsiteFilters
    .extend({ ...detailQuery.shape, ...shape })
    .refine(({ near, radiusKm, sort }) => near || !(radiusKm || sort === "distance"), {
      path: ["near"],
      error: "validation.required",
    });

export const listQuery = filteredQuery({
  bbox: boxParam.default(WORLD),
  sort: z.enum(SORTS).default("rating"),
  ...pageQuery.shape,
});

export const mapQuery = filteredQuery({
  bbox: boxParam,
  zoom: numberParam(z.number().min(0).max(MAX_ZOOM)),
});
