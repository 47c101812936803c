import path from "node:path";

import { test } from "../support/fixtures.js";
import { findScenes, waitUntilStill } from "../support/scenes.js";

for (const [name, setUp] of await findScenes()) {
  test(name, async ({ server, openApp, patch, t }, { project }) => {
    const page = await setUp({ server, openApp, patch, t });
    await waitUntilStill(page);
    const file = path.join(project.metadata.folder, `${name}.png`);
    await page.screenshot({ path: file, animations: "disabled" });
  });
}
