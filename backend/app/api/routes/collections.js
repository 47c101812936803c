import {
  collectionChanges,
  knownVersionsQuery,
  newCollection,
  savedCampsiteParams,
} from "@campfern/common/schemas/collections";
import { idParams, pageQuery } from "@campfern/common/schemas/fields";

import { listCollections, listSavedCampsites } from "../../services/collections/reading.js";
import {
  createCollection,
  deleteCollection,
  renameCollection,
  saveCampsite,
  unsaveCampsite,
} from "../../services/collections/writing.js";
import { noContent } from "../noContent.js";

export default async function collectionRoutes(api, { ctx }) {
  api.get("/collections", {
    config: { access: "signedIn" },
    schema: {
      summary: "One's collections, oldest first",
      querystring: pageQuery.extend(knownVersionsQuery.shape),
    },
    handler: ({ user, query }) => listCollections(ctx, user, query),
  });

  api.post("/collections", {
    config: { access: "signedIn", creates: true },
    schema: { summary: "Make a collection. A second one needs Plus", body: newCollection },
    handler: ({ user, body }) => createCollection(ctx, user, body),
  });

  api.patch("/collections/:id", {
    config: { access: "signedIn" },
    schema: { summary: "Rename a collection", params: idParams, body: collectionChanges },
    handler: ({ user, params, body }) => renameCollection(ctx, user, params.id, body),
  });

  api.delete("/collections/:id", {
    config: { access: "signedIn" },
    schema: { summary: "Delete a collection", params: idParams },
    handler: noContent(({ user, params }) => deleteCollection(ctx, user, params.id)),
  });

  api.get("/collections/:id/campsites", {
    config: { access: "signedIn" },
    schema: {
      summary: "A collection's campsites, last saved first",
      params: idParams,
      querystring: pageQuery,
    },
    handler: ({ user, params, query }) => listSavedCampsites(ctx, user, params.id, query),
  });

  api.put("/collections/:id/campsites/:campsiteId", {
    config: { access: "signedIn" },
    schema: { summary: "Save a campsite", params: savedCampsiteParams },
    handler: ({ user, params }) => saveCampsite(ctx, user, params),
  });

  api.delete("/collections/:id/campsites/:campsiteId", {
    config: { access: "signedIn" },
    schema: { summary: "Take a campsite out of a collection", params: savedCampsiteParams },
    handler: ({ user, params }) => unsaveCampsite(ctx, user, params),
  });
}
