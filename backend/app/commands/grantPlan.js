import { endOfPeriod } from "@campfern/common/entitlement";
import * as z from "zod";

import { OperatorError } from "../core/errors.js";
import { setEntitlement } from "../services/plus/entitlements.js";
import { userNamed } from "./userNamed.js";

const isoTime = z.union([z.iso.datetime({ offset: true, local: true }), z.iso.date()]);

export default async function grantPlan(ctx, address, plan, { until }) {
  if (until !== undefined && !isoTime.safeParse(until).success) {
    throw new OperatorError(`Give --until as a time like 2030-06-30T12:00:00Z, not "${until}".`);
  }
  const user = await userNamed(ctx, address);
  const expiresAt = until ? new Date(until) : endOfPeriod(plan);
  await setEntitlement(ctx, user.id, { plan, expiresAt });
  console.log(`${user.email} has the ${plan} plan until ${expiresAt.toISOString()}.`);
}
