import { unavailable } from "../../core/errors.js";
import { spendAllowance } from "../limits/allowances.js";

export async function translateText(ctx, user, { text, target }) {
  if (!ctx.translator) {
    throw unavailable("translation_unavailable", "Translation is not set up: set TRANSLATE_URL.");
  }
  await spendAllowance(ctx, "translations", user.id);
  return ctx.translator.translate({ text, target });
}
