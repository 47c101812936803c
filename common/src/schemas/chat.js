import * as z from "zod";

import { MAX_MENTIONS, MAX_MESSAGE_LENGTH } from "../chat.js";
import { country, id, line, newRecord, pageQuery, prose } from "./fields.js";

export const roomParams = z.object({ country });

export const newMessage = newRecord({
  text: prose({ min: 1, max: MAX_MESSAGE_LENGTH, error: "chat.rules.text" }),
  replyToId: id.nullish(),
  mentions: z.array(id).max(MAX_MENTIONS, "chat.rules.mentions").nullish(),
});

export const historyQuery = pageQuery
  .extend({
    after: id.optional(),
    before: id.optional(),
    around: id.optional(),
    revision: z.coerce.number().int().min(0).optional(),
  })
  .refine(({ after, before, around }) => [after, before, around].filter(Boolean).length <= 1, {
    error: "validation.invalid",
  });

export const writersQuery = z.object({ q: line({ max: 100 }).default("") });

export const clientFrame = z.discriminatedUnion("type", [
  z.object({ type: z.literal("join"), country }),
  newMessage.extend({ type: z.literal("message") }),
  z.object({ type: z.literal("leave") }),
]);
