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
 * A page of a Drizzle select by `table.createdAt`, newest first unless told otherwise. Its rows
 * must hold `id` and `createdAt`.
 */
export async function readPage(select, { table, where, oldestFirst = false }, { limit, cursor }) {
  const [direction, beyond] = oldestFirst ? [asc, sql`>`] : [desc, sql`<`];
  const [time, lastId] = cursor ? readCursor(cursor, timeAndId) : [];
  const afterCursor =
    lastId && sql`(${table.createdAt}, ${table.id}) ${beyond} (${new Date(time)}, ${lastId})`;
  const rows = await select
    .where(and(where, afterCursor))
    .orderBy(direction(table.createdAt), direction(table.id))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt.getTime(), row.id]);
}

export const mapPage = (page, present) => ({
  ...page,
  items: page.items.map((item) => present(item)),
});
