import * as z from "zod";

import { language, pageQuery } from "./fields.js";
import { positionParam } from "./params.js";

/** Long enough for a pasted link to a map. */
const MAX_SEARCH_LENGTH = 500;

export const geocodeQuery = z.object({
  q: z.string().trim().max(MAX_SEARCH_LENGTH),
  near: positionParam.optional(),
  language: language.nullable().default(null),
  limit: pageQuery.shape.limit.default(10),
});
