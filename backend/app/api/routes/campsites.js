import { batchQuery, detailQuery, listQuery, mapQuery } from "@campfern/common/schemas/campsites";
import { idParams } from "@campfern/common/schemas/fields";

import { getCampsiteDetail } from "../../services/campsites/detail.js";
import { listByIds } from "../../services/campsites/read.js";
import { listCampsites } from "../../services/listings/list.js";
import { mapCampsites } from "../../services/listings/map.js";

export default async function campsiteRoutes(api, { ctx }) {
  api.get("/campsites", {
    config: { access: "anyone" },
    schema: { summary: "Campsites in a box, by rating or distance", querystring: listQuery },
    handler: ({ user, query }) => listCampsites(ctx, user, query),
  });

  api.get("/campsites/map", {
    config: { access: "anyone" },
    schema: { summary: "The pins and clusters of a box at a zoom", querystring: mapQuery },
    handler: ({ user, query }) => mapCampsites(ctx, user, query),
  });

  api.get("/campsites/batch", {
    config: { access: "anyone" },
    schema: { summary: "The campsites with these ids, in that order", querystring: batchQuery },
    handler: ({ user, query }) => listByIds(ctx, user, query),
  });

  api.get("/campsites/:id", {
    config: { access: "anyone" },
    schema: { summary: "One campsite", params: idParams, querystring: detailQuery },
    handler: ({ user, params, query }) => getCampsiteDetail(ctx, user, { ...params, ...query }),
  });
}
