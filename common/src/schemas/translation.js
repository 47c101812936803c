import * as z from "zod";

import { MAX_MESSAGE_LENGTH } from "../chat.js";
import { REPLY_LENGTH, REVIEW_LENGTH } from "../community.js";
import { language, prose } from "./fields.js";

const LONGEST_POST = Math.max(MAX_MESSAGE_LENGTH, REVIEW_LENGTH.max, REPLY_LENGTH.max);

export const translationRequest = z.object({
  text: prose({ min: 1, max: LONGEST_POST }),
  target: language,
});
