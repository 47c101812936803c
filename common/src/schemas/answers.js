import * as z from "zod";

import { ASKED_FACTS } from "../answers.js";
import { idParams } from "./fields.js";

export const answerParams = idParams.extend({ fact: z.enum(ASKED_FACTS) });

export const answer = z.object({
  value: z
    .union([z.boolean(), z.int(), z.null()])
    .describe("true or false, or a price band; null for not sure"),
});
