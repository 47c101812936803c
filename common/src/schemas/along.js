import * as z from "zod";

import { FREE_ALONG_KM, MAX_ALONG_KM } from "../line/along.js";
import { OUTLINE_TOLERANCE_M } from "../line/outline.js";
import { campsiteFilters } from "./campsites.js";
import { pageQuery } from "./fields.js";
import { numberParam } from "./params.js";
import { routePoints } from "./routes.js";

/** Here `radiusKm` is measured from the route, which may stray from `points` by `toleranceM`. */
export const alongRequest = campsiteFilters.extend({
  points: routePoints,
  radiusKm: numberParam(z.number().positive().max(MAX_ALONG_KM)).default(FREE_ALONG_KM),
  toleranceM: z.number().min(0).max(OUTLINE_TOLERANCE_M).optional(),
});

/** A page may be named in the body as well as in the query string. */
export const alongPageRequest = alongRequest.extend({
  limit: pageQuery.shape.limit.unwrap().optional(),
  cursor: pageQuery.shape.cursor.nullable(),
});
