import * as z from "zod";

import { COLLECTION_NAME_LENGTH } from "../collections.js";
import { OFFLINE_PARTS } from "../offline.js";
import { MAX_KNOWN_VERSIONS } from "../versions.js";
import { id, idParams, line, newRecord } from "./fields.js";
import { listParam } from "./params.js";

export const newCollection = newRecord({
  name: line({ ...COLLECTION_NAME_LENGTH, error: "favourites.nameRule" }),
});
export const collectionChanges = newCollection.omit({ id: true });

export const savedCampsiteParams = idParams.extend({ campsiteId: id });

export const knownVersionsQuery = z.object({
  have: listParam(z.array(z.string()).max(MAX_KNOWN_VERSIONS))
    .default([])
    .describe("Versions that the caller has. Those items come as `{ version }` alone."),
});

export const offlinePartParams = z.object({ part: z.enum(OFFLINE_PARTS) });
