import * as z from "zod";

import "./fields.js";

export const prefsChanges = z.object({ replies: z.boolean(), mentions: z.boolean() }).partial();

const deviceOn = (platform, pattern) =>
  z.object({ platform: z.literal(platform), token: z.string().regex(pattern) });

export const pushDevice = z.discriminatedUnion("platform", [
  // Apple's token becomes part of a request's path.
  deviceOn("ios", /^[0-9a-f]{32,400}$/i),
  deviceOn("android", /^[!-~]{1,2000}$/).extend({
    channel: z
      .string()
      .regex(/^[\w-]{1,100}$/)
      .optional(),
  }),
]);
