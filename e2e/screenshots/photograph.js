import { appendFile } from "node:fs/promises";
import path from "node:path";

import { test } from "../support/fixtures.js";
import { findScenes, waitUntilStill } from "../support/scenes.js";
import { doubleText, findMisfits } from "../support/textFit.js";

for (const [name, setUp] of await findScenes()) {
  test(name, async ({ server, openApp, patch, t }, { project: { metadata } }) => {
    const page = await setUp({ server, openApp, patch, t });
    for (const { viewport, folder, misfitsFile } of metadata.looks) {
      await page.setViewportSize(viewport);
      await waitUntilStill(page);
      while (metadata.largeText && (await doubleText(page))) await waitUntilStill(page);
      await page.screenshot({ path: path.join(folder, `${name}.png`), animations: "disabled" });
      for (const misfit of await findMisfits(page)) {
        await appendFile(misfitsFile, `  ${name}: ${misfit}\n`);
      }
    }
  });
}
