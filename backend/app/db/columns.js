import { timestamp, uuid } from "drizzle-orm/pg-core";

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Milliseconds, as in JavaScript, so that a time survives the trip through a cursor. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

export const momentNow = () => moment().notNull().defaultNow();
