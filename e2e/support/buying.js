import { press, pressLike } from "./buttons.js";

export const PURCHASE_CALL = "**/api/v1/me/purchases";

export const inDays = (days) => new Date(Date.now() + days * 86_400_000);

export const testStoreOf = (page) => page.getByRole("dialog", { name: "Test store" });

/** `outcome` is a button of the test store, which speaks only English. */
export async function answerStore(page, outcome = "Pay") {
  await pressLike(testStoreOf(page), outcome);
  await testStoreOf(page).waitFor({ state: "hidden" });
}

export async function subscribe({ page, t }, outcome) {
  await press(page, t("plus.subscribe"));
  await answerStore(page, outcome);
}
