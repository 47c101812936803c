import { hash } from "node:crypto";
import { DrizzleQueryError, sql } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import { memoize } from "es-toolkit";

// For queries that run all the time, and take longer to build and to plan than to run.

const dialect = new PgDialect({ casing: "snake_case" });

/** Makes a function `(ctx, values)` of the query that `build(ctx)` makes with placeholders. */
export function preparedQuery(name, build) {
  const statementOn = memoize((db) => build({ db }).prepare(name), { cache: new WeakMap() });
  return (ctx, values) => statementOn(ctx.db).execute(values);
}

/** Values for a prepared insert, each given later under its column's name. */
export const placeholders = (...names) =>
  Object.fromEntries(names.map((name) => [name, sql.placeholder(name)]));

/** Makes a function `(ctx, values)` that resolves to a statement's rows. */
export const preparedText = (name, text) => (ctx, values) =>
  ctx.db.$client.query({ name, text, values }).then(
    ({ rows }) => rows,
    (cause) => Promise.reject(new DrizzleQueryError(text, values, cause)),
  );

/** The same for a query in pieces. Each connection keeps every wording of it, so it must have few. */
export function readPrepared(ctx, query) {
  const { sql: text, params } = dialect.sqlToQuery(query);
  return preparedText(hash("sha1", text), text)(ctx, params);
}

/** A parameter whose value the planner cannot see, so that it keeps one plan for all values. */
export const parameter = (number, type) => `(select $${number}::${type})`;
