import { index, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core";

import { moment, momentNow, primaryId } from "../db/columns.js";

export const users = pgTable("users", {
  id: primaryId(),
  email: text().notNull().unique("users_email"),
  displayName: text(),
  displayNameKey: text().unique("users_display_name"),
  /** The display name as a search compares it. */
  foldedName: text(),
  language: text().notNull(),
  homeCountry: text(),
  chatColour: text(),
  role: text().notNull().default("user"),
  termsAcceptedAt: moment(),
  suspendedAt: moment(),
  createdAt: momentNow(),
});

/** A column for a row that goes when its user's account does. */
export const goesWithUser = () => uuid().references(() => users.id, { onDelete: "cascade" });

export const ownedByUser = () => goesWithUser().notNull();

/** A column for a row that stays, without its user, when the account is deleted. */
export const outlivesUser = () => uuid().references(() => users.id, { onDelete: "set null" });

export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  language: text().notNull(),
  tries: smallint().notNull().default(0),
  expiresAt: moment().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    tokenHash: text().notNull().unique("sessions_token"),
    userId: ownedByUser(),
    lastUsedAt: momentNow(),
  },
  (table) => [index("sessions_user").on(table.userId)],
);

export const entitlements = pgTable("entitlements", {
  userId: ownedByUser().primaryKey(),
  plan: text().notNull(),
  expiresAt: moment().notNull(),
  lastVerifiedAt: momentNow(),
});
