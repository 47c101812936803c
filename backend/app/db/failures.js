import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

import { OperatorError } from "../core/errors.js";

const driverError = (error) => (error instanceof DrizzleQueryError ? error.cause : error);

const sqlState = (error) => driverError(error).code;

export const breaksUnique = (error, constraint) =>
  sqlState(error) === "23505" && driverError(error).constraint === constraint;

export const refersToDeletedRow = (error) => sqlState(error) === "23503";

const isUnreachable = ({ syscall, errors }) =>
  ["connect", "getaddrinfo"].includes(syscall) || Boolean(errors?.every(isUnreachable));

// pg gives these no code.
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when|Client has encountered|Query read timeout)/;

/** Whether the database was away, overloaded or too slow, so that the same call may work later. */
export function isDatabaseOutage(error) {
  const cause = driverError(error);
  // The classes are: connection, rolled back by a rival, out of resources, stopped or timed out.
  if (cause instanceof pg.DatabaseError) return /^(08|40|53|57)/.test(cause.code);
  return (
    isUnreachable(cause) ||
    (cause !== error && Boolean(cause.syscall)) ||
    LOST_CONNECTION.test(cause.message)
  );
}

function describeSetupProblem(error, url) {
  const cause = driverError(error);
  if (cause.code === "ERR_INVALID_URL") {
    return "DATABASE_URL cannot be read: percent-encode any #, / or ? in its password.";
  }
  const { host, port, user, database } = new pg.Client(url);
  if (isUnreachable(cause) || /connection timeout/.test(cause.message)) {
    return `PostgreSQL does not answer at ${host}, port ${port}: start it, or set DATABASE_URL to its address.`;
  }
  if (isDatabaseOutage(error) || /SSL|certificate/.test(cause.message)) {
    return `PostgreSQL at ${host}, port ${port}, cannot be used (${cause.message}): check the server and DATABASE_URL.`;
  }
  if (cause.code === "28000" && cause.routine === "InitializeSessionUserId") {
    return `PostgreSQL has no role "${user}" that may log in: make it with \`sudo -u postgres createuser --superuser ${user}\`, or name another in DATABASE_URL.`;
  }
  if (cause.code?.startsWith("28") || /^SASL/.test(cause.message)) {
    return `PostgreSQL does not let "${user}" in: set DATABASE_URL to postgres://user:password@host/database for a role that exists.`;
  }
  if (cause.code === "3D000") {
    return `PostgreSQL has no database "${database}": make it with \`createdb ${database}\`.`;
  }
  if (cause.routine === "parse_extension_control_file") {
    return "The PostgreSQL server lacks PostGIS: install its package there (postgresql-postgis on Debian, postgis in Homebrew).";
  }
  if (cause.code === "42501" && cause.routine === "createdb") {
    return `The role "${user}" may not make databases: allow it with \`sudo -u postgres psql -c 'alter role "${user}" superuser'\`.`;
  }
  if (cause.code === "42501" && cause.routine === "execute_extension_script") {
    return `The role "${user}" may not enable PostGIS: run \`sudo -u postgres psql ${database} -c 'create extension postgis'\`, or make the role a superuser.`;
  }
  if (cause.code === "42501") {
    return `The role "${user}" may not change "${database}": run \`sudo -u postgres psql -c 'alter database "${database}" owner to "${user}"'\`.`;
  }
}

/** Runs `work`, turning a database that is not set up into one sentence with the fix. */
export async function explainingSetup(url, work) {
  try {
    return await work();
  } catch (error) {
    const problem = describeSetupProblem(error, url);
    throw problem ? new OperatorError(problem) : error;
  }
}
