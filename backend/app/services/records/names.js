import { isAnyOf } from "../../db/bulk.js";
import { byId, distinctValues } from "../../db/rows.js";
import { users } from "../../models/accounts.js";
import { campsites } from "../../models/campsites.js";
import { deriveFacts } from "../campsites/facts.js";

/** All that one user learns of another. */
export const PERSON = { id: users.id, displayName: users.displayName };

/** Gives each row its people: `{ author: "userId" }` adds `author`, the person `userId` names. */
export async function withPeople(ctx, rows, roles, columns = PERSON) {
  const ids = distinctValues(rows, ...Object.values(roles));
  const people = byId(
    ids.length ? await ctx.db.select(columns).from(users).where(isAnyOf(users.id, ids)) : [],
  );
  const peopleOf = (row) =>
    Object.entries(roles).map(([role, key]) => [role, people.get(row[key]) ?? null]);
  return rows.map((row) => ({ ...row, ...Object.fromEntries(peopleOf(row)) }));
}

function campsiteLabel(row) {
  const { id, nearTown, lat, lon, status } = row;
  return { id, name: deriveFacts(row).name ?? null, nearTown, lat, lon, status };
}

/** Gives each row a `campsite`: enough of the one that `campsiteId` names to show and open it. */
export async function withCampsites(ctx, rows) {
  const named = isAnyOf(campsites.id, distinctValues(rows, "campsiteId"));
  const labels = byId((await ctx.db.select().from(campsites).where(named)).map(campsiteLabel));
  return rows.map((row) => ({ ...row, campsite: labels.get(row.campsiteId) ?? null }));
}
