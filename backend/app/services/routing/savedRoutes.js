import { toPolyline, withPoints } from "@campfern/common/line/polyline";
import { MAX_ROUTE_POINTS, MAX_SAVED_ROUTES, positionAt, sketchOf } from "@campfern/common/route";
import { and, eq } from "drizzle-orm";

import { conflict, notFound } from "../../core/errors.js";
import { isAnyOf } from "../../db/bulk.js";
import { readPage } from "../../db/paging.js";
import { byId, findRow, insertRow } from "../../db/rows.js";
import { routeCourses, routes } from "../../models/routes.js";
import { nearestTowns } from "../places/towns.js";
import { createOnce } from "../records/createOnce.js";
import { withCampsites } from "../records/names.js";
import { positionOfCampsite } from "./planRoute.js";

const allOf = (user) => ({ table: routes, where: eq(routes.userId, user.id) });
const oneOf = (user, id) => and(allOf(user).where, eq(routes.id, id));

/** A route that was deleted since its row was read is left out. */
async function presentWhole(ctx, rows) {
  const ids = rows.map(({ id }) => id);
  const courses = byId(
    await ctx.db.select().from(routeCourses).where(isAnyOf(routeCourses.id, ids)),
  );
  return (await withCampsites(ctx, rows)).flatMap((row) => {
    const course = courses.get(row.id);
    return course ? { ...row, ...withPoints(course) } : [];
  });
}

async function presentOne(ctx, row) {
  const [route] = row ? await presentWhole(ctx, [row]) : [];
  if (!route) throw notFound("route");
  return route;
}

async function insertRoute(tx, user, { points, steps, fromName, toName, ...summary }) {
  if ((await tx.db.$count(routes, allOf(user).where)) >= MAX_SAVED_ROUTES) {
    throw conflict("too_many_routes", `An account keeps up to ${MAX_SAVED_ROUTES} routes.`, {
      reason: "route.saved.full",
    });
  }
  if (summary.campsiteId) await positionOfCampsite(tx, summary.campsiteId);
  const [fromTown, toTown] = await nearestTowns(tx, [points[0], points.at(-1)].map(positionAt));
  const row = await insertRow(tx, routes, {
    ...summary,
    userId: user.id,
    fromName: fromName || fromTown,
    toName: toName || toTown,
    pointCount: points.length,
    sketch: sketchOf(points),
  });
  await tx.db.insert(routeCourses).values({ id: row.id, polyline: toPolyline(points), steps });
  return row;
}

/** An end that is given no name takes the nearest town's. */
export async function saveRoute(ctx, user, input) {
  const row = await createOnce(ctx, user, { table: routes, id: input.id }, (tx, id) =>
    insertRoute(tx, user, { ...input, id }),
  );
  return presentOne(ctx, row);
}

export const getRoute = async (ctx, user, id) =>
  presentOne(ctx, await findRow(ctx, routes, oneOf(user, id)));

/** A page ends early rather than hold more points than one route may. */
export async function listRoutes(ctx, user, query) {
  const { items } = await readPage(ctx, allOf(user), query, (rows) => rows);
  let points = 0;
  const fitting = items.filter(({ pointCount }) => (points += pointCount) <= MAX_ROUTE_POINTS);
  const shortened = { ...query, limit: Math.max(fitting.length, 1) };
  return readPage(ctx, allOf(user), shortened, (rows) => presentWhole(ctx, rows));
}

export const listRouteSummaries = (ctx, user) =>
  readPage(ctx, allOf(user), { limit: MAX_SAVED_ROUTES }, (rows) => withCampsites(ctx, rows));

export async function deleteRoute(ctx, user, id) {
  const { rowCount } = await ctx.db.delete(routes).where(oneOf(user, id));
  if (!rowCount) throw notFound("route");
}
