import { randomUUID } from "node:crypto";

import { pressLike } from "./buttons.js";

export const newAddress = () => `camper-${randomUUID().slice(0, 8)}@example.org`;

/** From the first step of signing in, to the second. */
export async function askForCode({ page, t }, email) {
  await page.getByRole("textbox", { name: t("signIn.address.label") }).fill(email);
  await pressLike(page, t("signIn.address.send"));
  await page.getByRole("heading", { name: t("signIn.code.title") }).waitFor();
}

/** Goes through the first two steps, with the code that the server really mailed. */
export async function enterMailedCode({ page, t, server }, email) {
  await askForCode({ page, t }, email);
  await page
    .getByRole("textbox", { name: t("signIn.code.label") })
    .fill(server.mailbox.codeFor(email));
}
