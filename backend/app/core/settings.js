import path from "node:path";
import * as z from "zod";

import { OperatorError } from "./errors.js";

const webAddress = (example) =>
  z.url({ protocol: /^https?$/, error: `an address like ${example}` });

const wholeNumber = (min, max) => {
  const error = `a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};

const matching = (pattern, error) => z.string({ error }).regex(pattern, error);

const appleId = (what) => matching(/^[A-Z0-9]{10}$/, `the 10 characters of ${what}`);

// A key that was pasted in place of its path must not be printed as a missing file's name.
const keyFile = () => matching(/^(?![^]*PRIVATE KEY)/, "the path of a key, not the key itself");

const APP_ID = "app.campfern.mobile";
const LOG_LEVELS = ["silent", "error", "warn", "info", "debug"];

// Each message ends the sentence "Set NAME to …".
const environment = z.object({
  DATABASE_URL: matching(/^postgres(ql)?:\/\//, "an address like postgres://user@host/campfern"),
  HOST: z.string().default("0.0.0.0"),
  PORT: wholeNumber(0, 65535).default(8000),
  PUBLIC_URL: webAddress("https://campfern.example").optional(),
  SMTP_URL: matching(/^smtps?:\/\//, "an address like smtps://user:password@mail.example"),
  MAIL_FROM: matching(/@/, "a sender like Campfern <hello@campfern.example>"),
  CONTACT_EMAIL: z.email("an address like help@campfern.example").optional(),
  DATA_DIR: z.string().default(".data"),
  TILE_URL: matching(
    /^https?:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/,
    "a web address that holds {z}, {x} and {y}",
  ).default("https://tile.openstreetmap.org/{z}/{x}/{y}.png"),
  TILE_CACHE_MB: wholeNumber(1, 10_000_000).default(2000),
  VALHALLA_URL: webAddress("http://valhalla.internal:8002").optional(),
  TRANSLATE_URL: webAddress("http://libretranslate.internal:5000").optional(),
  TRANSLATE_LINK: matching(
    /^https:\/\/[\w.-]+(:\d+)?[/?#]\S*\{text\}/,
    "an https address that holds {text}, and {target} for the language",
  ).default("https://translate.google.com/?sl=auto&tl={target}&text={text}"),
  APNS_KEY_FILE: keyFile().optional(),
  APNS_KEY_ID: appleId("that key's id").optional(),
  APNS_TEAM_ID: appleId("your Apple team's id").optional(),
  APNS_TOPIC: z.string().default(APP_ID),
  APNS_ENVIRONMENT: z
    .enum(["production", "sandbox"], "production or sandbox")
    .default("production"),
  FCM_KEY_FILE: keyFile().optional(),
  APPLE_APP_ID: matching(
    /^[A-Z0-9]{10}\.[\w.-]+$/,
    `your team's id and the app's, like ABCDE12345.${APP_ID}`,
  ).optional(),
  ANDROID_PACKAGE: matching(/^\w+(\.\w+)+$/, `a package name like ${APP_ID}`).default(APP_ID),
  ANDROID_FINGERPRINTS: matching(
    /^(([0-9A-F]{2}:){31}[0-9A-F]{2}(\s*,\s*|$))+$/i,
    "the signing certificates' SHA-256 fingerprints, like 14:6D:…:E5, with commas between them",
  )
    .transform((list) => list.toUpperCase().match(/[^\s,]+/g))
    .optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `one of ${LOG_LEVELS.join(", ")}`).default("info"),
});

const APNS_CREDENTIALS = ["APNS_KEY_FILE", "APNS_KEY_ID", "APNS_TEAM_ID"];

function requireAllOrNone(data, names) {
  const given = names.filter((name) => data[name]).join(" and ");
  const missing = names.filter((name) => !data[name]).join(" and ");
  if (given && missing) throw new OperatorError(`Set ${missing} as well as ${given}.`);
}

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, next) => next.toUpperCase());

function parse(schema, env) {
  // Compose files and .env files pass an unset value as an empty one.
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    const fixes = error.issues.map((issue) => `Set ${issue.path[0]} to ${issue.message}.`);
    throw new OperatorError([...new Set(fixes)].join("\n"));
  }
  requireAllOrNone(data, APNS_CREDENTIALS);
  return {
    ...Object.fromEntries(Object.entries(data).map(([name, value]) => [camelCase(name), value])),
    contactEmail: data.CONTACT_EMAIL ?? data.MAIL_FROM?.match(/[^\s<"]*@[^\s>"]*/g).at(-1),
    dataDir: path.resolve(data.DATA_DIR),
    publicUrl: (data.PUBLIC_URL ?? `http://localhost:${data.PORT}`).replace(/\/+$/, ""),
  };
}

export const readSettings = (env) => parse(environment, env);

/** The operator's commands send no mail. */
export const readCommandSettings = (env) =>
  parse(environment.omit({ SMTP_URL: true, MAIL_FROM: true }), env);

/** Building the road graph needs no database either. */
export const readRoutingSettings = (env) =>
  parse(environment.pick({ DATA_DIR: true, VALHALLA_URL: true, PORT: true }), env);
