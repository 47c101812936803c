import { eq, getTableName, sql } from "drizzle-orm";
import { memoize } from "es-toolkit";

import { preparedQuery } from "./prepared.js";

export const findRow = async (ctx, table, where) =>
  (await ctx.db.select().from(table).where(where))[0];

const rowsWithIdIn = memoize((table) =>
  preparedQuery(`${getTableName(table)}_with_id`, ({ db }) =>
    db
      .select()
      .from(table)
      .where(eq(table.id, sql.placeholder("id"))),
  ),
);

export const findById = async (ctx, table, id) => (await rowsWithIdIn(table)(ctx, { id }))[0];

/** Reads a row in order to change it. Rows that only refer to it do not wait for this lock. */
export const lockRow = async (tx, table, where) =>
  (await tx.db.select().from(table).where(where).for("no key update"))[0];

/** Resolves to the new row, or to nothing if a unique constraint turned it down. */
export const insertRow = async (ctx, table, values) =>
  (await ctx.db.insert(table).values(values).onConflictDoNothing().returning())[0];

export const updateRow = async (ctx, table, id, changes) =>
  (await ctx.db.update(table).set(changes).where(eq(table.id, id)).returning())[0];

export const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

export const distinctValues = (rows, ...keys) => [
  ...new Set(rows.flatMap((row) => keys.map((key) => row[key])).filter(Boolean)),
];
