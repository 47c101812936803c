import { and, eq } from "drizzle-orm";

import { notFound } from "../../core/errors.js";
import { campsites } from "../../models/campsites.js";
import { IS_SHOWN } from "../campsites/shown.js";

export async function positionOfCampsite(ctx, id) {
  const [position] = await ctx.db
    .select({ lat: campsites.lat, lon: campsites.lon })
    .from(campsites)
    .where(and(eq(campsites.id, id), IS_SHOWN));
  if (!position) throw notFound("campsite");
  return position;
}

export async function planRoute(ctx, { from, to, campsiteId, mode, vehicle, line }) {
  return ctx.router.route({
    from,
    to: to ?? (await positionOfCampsite(ctx, campsiteId)),
    mode,
    vehicle: mode === "car" ? vehicle : null,
    line,
  });
}
