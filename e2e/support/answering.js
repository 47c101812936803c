import { pressLike } from "./buttons.js";

/** The choice called `label` in the question about `fact`. */
export const choiceOf = (scope, t, fact, label) =>
  scope
    .getByRole("radiogroup", { name: t(`answers.questions.${fact}`) })
    .getByRole("radio", { name: label, exact: true });

/** Taps a fact on Campsite Detail, and resolves to its sheet. */
export async function openFact(page, t, fact) {
  const name = t(`campsite.facts.${fact}`);
  await pressLike(page, name);
  const sheet = page.getByRole("dialog", { name });
  await sheet.waitFor();
  return sheet;
}
