import { DAY, SECOND } from "../../../core/time.js";

export const ANSWER_WITHIN_MS = 10 * SECOND;

/** How long a gateway keeps a push for a phone that has no signal. */
export const KEEP_FOR_S = (3 * DAY) / SECOND;
