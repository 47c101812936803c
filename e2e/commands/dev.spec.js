import { createClient } from "@campfern/backend/testing/client";
import { createScratchDatabase } from "@campfern/dev/database/scratchDatabase.js";

import { expect, test } from "../support/fixtures.js";
import { startScript } from "./startScript.js";

test("npm run dev starts everything from nothing, and stops it all", async ({ page }, info) => {
  const database = await createScratchDatabase();
  await database.drop();
  const dev = await startScript("dev", {
    env: { DATABASE_URL: database.url, DATA_DIR: info.outputPath(), HOST: "127.0.0.1" },
    readyWhen: /is ready[^]*Database .*\n/,
  });
  const [app, api, mail] = ["In a browser", "API", "Mail"].map(
    (label) => new URL(dev.printed.match(`${label} +(http\\S+)`)[1]).origin,
  );

  try {
    const guest = createClient(api);
    const { body: campsites } = await guest.get("/campsites", { bbox: "-5,42,8,51" });
    expect(campsites.items).not.toEqual([]);

    await guest.post("/auth/code", { email: "camper@example.org" });
    await page.goto(mail);
    await expect(page.getByText(/Campfern/).first()).toBeVisible();

    await page.goto(`${api}/sign-in`);
    await expect(page).toHaveURL(new RegExp(`^${app}`));
    await expect(page.getByText("Demo with made-up content")).toBeVisible();
    expect(await page.pageErrors()).toEqual([]);
  } finally {
    expect.soft(await dev.stop()).toBe(0);
    await database.drop();
  }
  for (const address of [app, api, mail]) await expect(fetch(address)).rejects.toThrow();
});
