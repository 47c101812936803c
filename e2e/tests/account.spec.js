import { pressLike } from "../support/buttons.js";
import { goOffline, restartApp } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";
import { askForCode, enterMailedCode, newAddress } from "../support/signIn.js";

test("a newcomer signs in with a mailed code, stays signed in offline, and signs out", async ({
  server,
  openApp,
  t,
}) => {
  const email = newAddress();
  const { displayName: takenName } = await server.addPerson();
  const page = await openApp("/profile", {
    homeCountry: "AD",
    beforeLoad: (page) => page.clock.install(),
  });
  await pressLike(page, "Sign in");
  await pressLike(page, "Send code");
  await expect(page.getByText(t("validation.email"))).toBeVisible();
  await askForCode({ page, t }, ` ${email.toUpperCase()} `);

  await test.step("a new code takes the place of the first", async () => {
    const firstCode = server.mailbox.codeFor(email);
    await page.clock.fastForward(30_000);
    await pressLike(page, "Send a new code");
    await expect(page.getByText("A new code is on its way")).toBeVisible();
    const code = page.getByRole("textbox", { name: "Code" });
    await code.fill(firstCode);
    await expect(page.getByText(t("validation.wrongCode"))).toBeVisible();
    await code.fill(server.mailbox.codeFor(email).replace(/^\d{3}/, "$& "));
  });

  await test.step("the name must be free and the terms accepted", async () => {
    const name = page.getByRole("textbox", { name: "Display name" });
    await name.fill(takenName);
    await pressLike(page, "Create account");
    await expect(page.getByText(t("validation.terms"))).toBeVisible();
    await pressLike(page, "Read the terms");
    await expect(page.getByRole("heading", { name: "What you share" })).toBeVisible();
    await pressLike(page, "Back");
    await pressLike(page, "Privacy notice");
    await expect(page.getByRole("heading", { name: "What we store" })).toBeVisible();
    await pressLike(page, "Back");
    await page.getByRole("checkbox").click();
    await pressLike(page, "Create account");
    await expect(page.getByText(t("validation.nameTaken"))).toBeVisible();
    await name.fill(`New ${takenName}`);
    const saving = page.waitForResponse("**/api/v1/me");
    await pressLike(page, "Create account");
    expect(await (await saving).json()).toMatchObject({ email, language: "en", homeCountry: "AD" });
  });

  await expect(page).toHaveURL("/profile");
  await goOffline(page);
  await restartApp(page, "/profile");
  await expect(page.getByText(`New ${takenName}`)).toBeVisible();

  await pressLike(page, "Settings");
  await pressLike(page, "Sign out");
  await pressLike(page.getByRole("dialog"), "Sign out");
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).sort())).toEqual([
    "campfern.preferences",
    "campfern.serverConfig",
  ]);
});

test("a guest's link to a screen that needs an account lands there after signing in", async ({
  server,
  openApp,
  t,
}) => {
  const camper = await server.addPerson();
  const page = await openApp("/profile/name");
  await enterMailedCode({ page, t, server }, camper.email);
  await expect(page).toHaveTitle("Change name · Campfern");

  const newName = `${camper.displayName} II`;
  await page.getByRole("textbox", { name: "Display name" }).fill(newName);
  await pressLike(page, "Back");
  await pressLike(page, "Keep editing");
  await pressLike(page, "Save");
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByText(newName)).toBeVisible();

  await pressLike(page, "Settings");
  await pressLike(page, "Home country");
  await page.getByRole("radio", { name: "Andorra" }).click();
  await expect
    .poll(async () => (await camper.get("/me")).body)
    .toMatchObject({ displayName: newName, homeCountry: "AD" });

  await pressLike(page, "Sign out");
  const endingToken = page.waitForResponse("**/auth/sign-out");
  await pressLike(page.getByRole("dialog"), "Sign out");
  expect((await endingToken).status()).toBe(204);
});

test("a slow call ends in a retry control, and a 401 signs the user out", async ({
  server,
  openApp,
  t,
}) => {
  const camper = await server.addPerson();
  const page = await openApp("/profile/name", { as: camper, homeCountry: "AD" });
  // The launch's own call must be over, or it would be the one that is held up.
  await expect.poll(async () => (await camper.get("/me")).body.homeCountry).toBe("AD");
  const name = page.getByRole("textbox", { name: "Display name" });
  await name.fill("Patient camper");

  await page.route("**/api/v1/me", () => {}, { times: 1 });
  await pressLike(page, "Save");
  await expect(page.getByRole("button", { name: "Save" })).toHaveAttribute("aria-busy", "true");
  await expect(page.getByText(t("errors.timeout"))).toBeVisible({ timeout: 40_000 });
  await expect(name).toHaveValue("Patient camper");

  await camper.post("/auth/sign-out");
  await pressLike(page, "Try again");
  await expect(page.getByText(t("errors.unauthenticated"))).toBeVisible();
  await expect(page.getByRole("textbox", { name: "E-mail address" })).toBeVisible();
  await restartApp(page, "/profile");
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
});
