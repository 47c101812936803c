import { id } from "@campfern/common/schemas/fields";
import { and, asc, desc, sql } from "drizzle-orm";
import * as z from "zod";

import { invalid } from "../core/errors.js";

export function readCursor(cursor, schema) {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url")));
  } catch {
    throw invalid({ cursor: "validation.invalid" });
  }
}

/** Makes a page of `rows`, which were read with `limit + 1` to learn whether more follow. */
export function toPage(rows, limit, placeOf) {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, nextCursor: null };
  const place = JSON.stringify(placeOf(items.at(-1)));
  return { items, nextCursor: Buffer.from(place).toString("base64url") };
}

const timeAndId = z.tuple([z.int().min(0).max(Date.UTC(9999)), id]);

/**
 * A page of a table's rows by `createdAt`, newest first unless told otherwise. `present(rows)` turns
 * them into its items, and `idKey` names the column that breaks ties.
 */
export async function readPage(ctx, source, { limit, cursor }, present) {
  const { table, where, oldestFirst = false, idKey = "id" } = source;
  const [direction, beyond] = oldestFirst ? [asc, sql`>`] : [desc, sql`<`];
  const [time, lastId] = cursor ? readCursor(cursor, timeAndId) : [];
  const afterCursor =
    lastId && sql`(${table.createdAt}, ${table[idKey]}) ${beyond} (${new Date(time)}, ${lastId})`;
  const rows = await ctx.db
    .select()
    .from(table)
    .where(and(where, afterCursor))
    .orderBy(direction(table.createdAt), direction(table[idKey]))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.createdAt.getTime(), row[idKey]]);
  return { items: await present(items), nextCursor };
}
