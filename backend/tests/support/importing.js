import { boxAround } from "@campfern/common/geo";

import { importFiles } from "../../app/services/import/importFiles.js";
import { around, writeOsmFile } from "./osmFiles.js";

let patches = 0;

export const camp = (name, tags) => ({ tourism: "camp_site", ...(name && { name }), ...tags });

/** A piece of France that no other test uses, with the means to import into it and look at it. */
export function newPatch(server) {
  patches += 1;
  const at = around(44 + 0.5 * (patches % 9), 0.6 * Math.floor(patches / 9));
  const write = (objects, format) => writeOsmFile(server.env.DATA_DIR, objects, format);
  return {
    at,
    write,
    /** Imports the objects, and resolves to the counts of campsites that are not 0. */
    async load(objects, format) {
      const { campsites } = await importFiles(server.ctx, [await write(objects, format)]);
      const { skipped, ...counts } = campsites;
      return Object.fromEntries(Object.entries({ ...counts, ...skipped }).filter(([, n]) => n > 0));
    },
    /** The campsites that a camper finds here, from west to east. */
    async shown(filters) {
      const query = { bbox: boxAround(at(0, 0), 10_000).join(), limit: 100, ...filters };
      const { body } = await server.guest.get("/campsites", query);
      return body.items.sort((a, b) => a.lon - b.lon);
    },
  };
}
