import { eq, sql } from "drizzle-orm";

import { campsiteRatings, campsites } from "../../models/campsites.js";

const TOTALS = {
  ratingSum: sql`coalesce(${campsiteRatings.sum}, 0)`,
  ratingCount: sql`coalesce(${campsiteRatings.count}, 0)`,
};

export const selectWithRatings = (ctx, fields) =>
  ctx.db
    .select({ ...fields, ...TOTALS })
    .from(campsites)
    .leftJoin(campsiteRatings, eq(campsiteRatings.campsiteId, campsites.id));

/** The average in tenths, with halves rounded up exactly: 87 over 20 is 44. It is 0 for none. */
export const ratingInTenths = ({ ratingSum, ratingCount }) =>
  ratingCount > 0 ? Math.floor((20 * ratingSum + ratingCount) / (2 * ratingCount)) : 0;
