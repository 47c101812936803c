import { goOffline, restartApp } from "../support/device.js";
import { expect, test } from "../support/fixtures.js";

test("help, the legal texts and the contact address are all there without a signal", async ({
  openApp,
  t,
}) => {
  const page = await openApp("/profile");
  const button = (name) => page.getByRole("button", { name });
  const heading = (name) => page.getByRole("heading", { name });
  const contact = page.getByRole("link", { name: "hello@campfern.example" });
  const search = page.getByRole("searchbox", { name: "Search help" });
  const goBack = () => button(/^Back$/).click();

  await page.waitForFunction(() => localStorage.getItem("campfern.serverConfig"));
  await goOffline(page);
  await restartApp(page, "/profile");
  await button("Help").click();

  await test.step("a search with a typo finds an article, which names the app's own buttons", async () => {
    await search.fill("Motrhome");
    await expect(button("Report and block")).toBeHidden();
    await button("Routes that fit your vehicle").click();
    await expect(page.getByText("My vehicle", { exact: true })).toBeVisible();
    await button("Campsites along the way").click();
    await expect(heading("Campsites along the way")).toBeVisible();
    await goBack();
    await expect(search).toHaveValue("Motrhome");
  });

  await test.step("a search that finds nothing leaves someone to write to", async () => {
    await search.fill("xylophone");
    await expect(page.getByText("Nothing matches")).toBeVisible();
    await expect(contact).toBeVisible();
  });

  await test.step("Settings leads to each document, and to the credits", async () => {
    await restartApp(page, "/settings");
    for (const title of ["Help", "Terms of use", "Community rules", "Privacy notice"]) {
      await button(title).click();
      await expect(heading(title)).toBeVisible();
      await expect(contact).toBeVisible();
      await goBack();
    }
    await button("About Campfern").click();
    await expect(page.getByText(/^Campfern \d+\.\d+\.\d+$/)).toBeVisible();
    await expect(page.getByRole("link", { name: "OpenStreetMap contributors" })).toHaveAttribute(
      "href",
      "https://www.openstreetmap.org/copyright",
    );
  });

  await test.step("an article has a link of its own", async () => {
    await restartApp(page, "/help/facts");
    await expect(heading("Facts that campers keep fresh")).toBeVisible();
    await restartApp(page, "/help/nothing");
    await expect(page.getByText(t("errors.noPage.title"))).toBeVisible();
  });
});
