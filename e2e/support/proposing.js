import { drawViews, pickPhotos } from "./posts.js";

export const fieldOf = (page, name) => page.getByRole("textbox", { name, exact: true });

export const optionOf = (page, group, name) =>
  page
    .getByRole("radiogroup", { name: group, exact: true })
    .getByRole("radio", { name, exact: true });

/** The radio button that answers "yes", "no" or "notKnown" for a `fact`. */
export const answerOf = (page, t, fact, answer) =>
  optionOf(page, t(`campsite.facts.${fact}`), t(`ui.${answer}`));

export const suggestAt = (position) => `/suggest?${new URLSearchParams(position)}`;

export const EVIDENCE_NOTE = "Our made-up licence number is 12345.";

export async function fillInClaim(page, t) {
  await optionOf(page, t("claim.role"), t("claim.roles.manager")).click();
  await fieldOf(page, t("claim.note")).fill(EVIDENCE_NOTE);
  await pickPhotos(page, t, await drawViews(1));
  await page.getByRole("button", { name: t("photos.remove", { number: 1 }) }).waitFor();
}

/** Refuses the next such write, as a server with a newer rule than the app's would. */
export function refuseNext(page, method, path) {
  let refused = false;
  return page.context().route(`**/api/v1${path}`, (route) => {
    if (refused || route.request().method() !== method) return route.fallback();
    refused = true;
    return route.fulfill({ status: 400, json: { error: { code: "invalid" } } });
  });
}
