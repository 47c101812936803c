import * as z from "zod";

import { QUEUES, REPORT_REASONS, REPORT_TARGETS } from "../community.js";
import { id, newRecord } from "./fields.js";
import { note } from "./proposals.js";

export const newReport = newRecord({
  targetType: z.enum(REPORT_TARGETS),
  targetId: id,
  reason: z.enum(REPORT_REASONS, "report.chooseReason"),
  note,
});

export const queueParams = z.object({ queue: z.enum(QUEUES) });

/** The `note` goes to the author with the outcome, unless that is to dismiss reports. */
export const decision = z.object({ action: z.enum(["approve", "reject", "hide"]), note });
