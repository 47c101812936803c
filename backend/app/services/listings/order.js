import { sql } from "drizzle-orm";
import * as z from "zod";

import { readCursor } from "../../db/paging.js";
import { listings } from "../../models/listings.js";
import { metresFrom } from "./filters.js";

const ORDERS = {
  rating: { measure: () => sql`rank`, type: z.int32(), direction: sql`desc`, beyond: sql`<` },
  distance: { measure: metresFrom, type: z.number(), direction: sql`asc`, beyond: sql`>` },
};

export const placeInList = ({ sort }, { measure, number }) => ({ sort, measure, number });

/** The query with `after`: the `{ measure, number }` at which the last page ended, if any. */
export function withLastPlace(query) {
  const { sort, cursor } = query;
  if (!cursor) return query;
  const place = z.object({ sort: z.literal(sort), measure: ORDERS[sort].type, number: z.int32() });
  return { ...query, after: readCursor(cursor, place) };
}

/** A query for a page of `candidates` and one more, each as `{ id, measure, number }`. */
export function pageOf(candidates, { sort, near, after, limit }) {
  const { measure, direction, beyond } = ORDERS[sort];
  const isAhead = after
    ? sql`(${measure(near)}, number) ${beyond} (${after.measure}, ${after.number})`
    : sql`true`;
  const inOrder = sql`order by measure ${direction}, number ${direction}`;
  return sql`
    select (select id from ${listings} where number = page.number), measure, number
    from (
      select ${measure(near)} as measure, number from (${candidates}) as candidate
      where ${isAhead} ${inOrder} limit ${limit + 1}
    ) as page
    ${inOrder}`;
}
