import * as z from "zod";

import { COUNTRIES } from "../countries.js";
import { LANGUAGES } from "../languages.js";
import { asciiDigits, tidyLine, tidyText, withoutInvisibles } from "../text.js";

// Every message is a text key, so that a form and the server's answer read the same in any language.
z.config({
  customError: (issue) => (issue.input == null ? "validation.required" : "validation.invalid"),
});

function writtenText(tidy, { min = 0, max, error }) {
  const blankIfInvisible = (text) => (withoutInvisibles(text).trim() ? text : "");
  return z
    .string({ error })
    .overwrite((text) => blankIfInvisible(tidy(text)))
    .min(min, error)
    .max(max, error);
}

/** A name or title. Its length counts characters after trimming. */
export const line = (rule) => writtenText(tidyLine, rule);

/** Text that may hold line breaks. */
export const prose = (rule) => writtenText(tidyText, rule);

function readNumber(typed) {
  const text = asciiDigits(withoutInvisibles(typed)).trim().replace(/[,٫]/, ".");
  return /^\d+(\.\d*)?$/.test(text) ? Number(text) : typed;
}

/** A number, or one as people type it: "3,2" and "٣٫٢" are 3.2. */
export const typedNumber = ({ min, max, error }) =>
  z.preprocess(
    (value) => (typeof value === "string" ? readNumber(value) : value),
    z.number({ error }).min(min, error).max(max, error),
  );

// PostgreSQL gives ids back in lower case, and code compares them as strings.
export const id = z.guid().toLowerCase();
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const position = z.object({ lat: latitude, lon: longitude });
export const language = z.enum(LANGUAGES);
export const country = z.string().toUpperCase().pipe(z.enum(COUNTRIES));

export const idParams = z.object({ id });

/** The body of a create. A client that makes the `id` itself can safely send it twice. */
export const newRecord = (shape) => z.object({ id: id.optional(), ...shape });

export const MAX_PAGE_SIZE = 100;

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(30),
  cursor: z.string().max(500).optional(),
});
