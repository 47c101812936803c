import * as z from "zod";

import { CHAT_COLOURS } from "../chat.js";
import { asciiAddress } from "../mailAddress.js";
import { asciiDigits, withoutInvisibles } from "../text.js";
import { country, language, line } from "./fields.js";

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
const DISPLAY_NAME_LENGTH = { min: 2, max: 30 };

export const email = z
  .string({ error: "validation.email" })
  // Right-to-left keyboards and mail apps wrap copied addresses and codes in invisible marks.
  .overwrite(withoutInvisibles)
  // Chinese and Japanese keyboards type full-width letters.
  .normalize("NFKC")
  .trim()
  .toLowerCase()
  .overwrite(asciiAddress)
  .max(254, "validation.email")
  .pipe(z.email({ pattern: z.regexes.html5Email, error: "validation.email" }))
  .refine((address) => /@.+\./.test(address), "validation.email");

const code = z
  .string({ error: "validation.code" })
  .overwrite((typed) => asciiDigits(withoutInvisibles(typed)).replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), "validation.code");

const displayName = line({ ...DISPLAY_NAME_LENGTH, error: "validation.displayName" });
const acceptTerms = z.literal(true, "validation.terms");

export const codeRequest = z.object({ email, language: language.optional() });
export const codeAttempt = z.object({ email, code });
export const firstProfile = z.object({ displayName, acceptTerms });
export const profileChanges = firstProfile
  .extend({ language, homeCountry: country, chatColour: z.enum(CHAT_COLOURS).nullable() })
  .partial();
