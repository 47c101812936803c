import { readFile } from "node:fs/promises";
import path from "node:path";
import { createClient } from "@campfern/backend/testing/client";
import { startMailbox } from "@campfern/backend/testing/mailbox";
import { createScratchDatabase } from "@campfern/dev/database/scratchDatabase.js";
import { runExpo } from "@campfern/frontend/scripts/runExpo.mjs";
import { execa } from "execa";
import { glob } from "tinyglobby";

import { expect, test } from "../support/fixtures.js";
import { ROOT, startScript } from "./startScript.js";

const NOT_FOR_THE_MAP =
  /\/(zod|react-hook-form|markdown-it|flash-list|react-native-(reanimated|gesture-handler))\//;

const sourcesOf = ({ sources, sections }) =>
  sources ?? sections.flatMap(({ map }) => sourcesOf(map));

async function sourcesIn(folder, chunks = "*") {
  const files = await glob(`**/${chunks}.map`, { cwd: folder, absolute: true });
  const maps = await Promise.all(files.map((file) => readFile(file, "utf8")));
  return maps.flatMap((map) => sourcesOf(JSON.parse(map)));
}

for (const platform of ["ios", "android", "web"]) {
  test(`the ${platform} bundle holds nothing from dev/`, async () => {
    const folder = test.info().outputPath();
    const words = ["export", "--platform", platform, "--output-dir", folder, "--source-maps"];
    // There is no Hermes compiler for Linux on Arm.
    if (process.arch === "arm64") words.push("--no-bytecode");
    await runExpo(words, {
      cwd: path.join(ROOT, "frontend"),
      env: { EXPO_PUBLIC_API_URL: "https://campfern.example" },
    });

    const sources = await sourcesIn(folder);
    expect(sources).toContain("/frontend/App.js");
    expect(sources.filter((file) => /(^|@campfern)\/dev\//.test(file))).toEqual([]);

    if (platform !== "web") return;
    const later = await sourcesIn(folder, "{laterParts,photoViewers}-*");
    expect(sources.filter((file) => NOT_FOR_THE_MAP.test(file) && !later.includes(file))).toEqual(
      [],
    );
  });
}

test("npm start serves what npm run build made, with no stand-ins", async ({ page }, info) => {
  await execa("npm", ["run", "build"], { cwd: ROOT });
  const [database, mailbox] = await Promise.all([createScratchDatabase(), startMailbox()]);
  const listening = /listening at (http[^"]+)"/;
  const server = await startScript("start", {
    env: {
      DATABASE_URL: database.url,
      DATA_DIR: info.outputPath(),
      HOST: "127.0.0.1",
      PORT: "0",
      SMTP_URL: mailbox.url,
      MAIL_FROM: "hello@campfern.example",
    },
    readyWhen: listening,
  });
  const [, origin] = server.printed.match(listening);

  try {
    await page.goto(origin);
    await expect(page.getByRole("heading").first()).toBeVisible();
    await expect(page.getByText("Demo with made-up content")).toBeHidden();
    expect(await page.pageErrors()).toEqual([]);
    expect((await createClient(origin).post("/dev/logins/free")).status).toBe(404);
  } finally {
    expect.soft(await server.stop()).toBe(0);
    await Promise.all([database.drop(), mailbox.stop()]);
  }
});
