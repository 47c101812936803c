import { sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

// Drizzle binds each value by itself, which is slow for thousands of rows and fails past 65,535
// values. These send all of them as one. Every row must have the keys of the first.

export const isAnyOf = (column, values) => sql`${column} = any(${sql.param(values)})`;

const listOf = (keys, write) => sql.raw(keys.map(write).join(", "));

/** `rows` as a table named `given`, with the column types of `table`. */
export function givenRows(table, rows) {
  const columns = listOf(Object.keys(rows[0]), (key) => `"${key}" ${table[key].getSQLType()}`);
  return sql`json_to_recordset(${JSON.stringify(rows)}) as given(${columns})`;
}

export async function insertAll(ctx, table, rows) {
  if (rows.length === 0) return;
  const columns = listOf(Object.keys(rows[0]), (key) => `"${toSnakeCase(key)}"`);
  await ctx.db.execute(
    sql`insert into ${table} (${columns}) select * from ${givenRows(table, rows)}`,
  );
}

/** Each of `rows` holds an `id` and that row's new values. */
export async function updateAll(ctx, table, rows) {
  if (rows.length === 0) return;
  const keys = Object.keys(rows[0]).filter((key) => key !== "id");
  await ctx.db.execute(sql`
    update ${table} set ${listOf(keys, (key) => `"${toSnakeCase(key)}" = given."${key}"`)}
    from ${givenRows(table, rows)}
    where ${table.id} = given.id`);
}
