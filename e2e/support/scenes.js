import { readdir } from "node:fs/promises";
import path from "node:path";

const SCENES = new URL("../scenes/", import.meta.url);

/** Every scene as `[name, setUp]`. The scene `list` of scenes/explore.js is named explore-list. */
export async function findScenes() {
  const found = [];
  for (const file of (await readdir(SCENES)).filter((name) => name.endsWith(".js"))) {
    const { default: scenes } = await import(new URL(file, SCENES));
    for (const [name, setUp] of Object.entries(scenes)) {
      found.push([`${path.parse(file).name}-${name}`.replace(/\W+/g, "-"), setUp]);
    }
  }
  return found;
}

/** Waits for fonts and pictures, and for the page to stop changing. A busy page is let be. */
export const waitUntilStill = (page) =>
  page.evaluate(async () => {
    const pause = () => new Promise((resolve) => setTimeout(resolve, 400));
    for (let tries = 0; tries < 25; tries += 1) {
      const before = document.body.innerHTML;
      await pause();
      await document.fonts.ready;
      const loaded = [...document.images].every((image) => image.complete);
      // A tile has no source until its picture has arrived, and so counts as complete.
      const gap = navigator.onLine && document.querySelector(".leaflet-tile:not([src])");
      if (loaded && !gap && document.body.innerHTML === before) return;
    }
  });
