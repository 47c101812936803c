import { MAX_ROUTE_BYTES } from "@campfern/common/route";
import { alongPageRequest, alongRequest } from "@campfern/common/schemas/along";
import { pageQuery } from "@campfern/common/schemas/fields";

import { listAlong, mapAlong } from "../../services/along/along.js";

export default async function alongRoutes(api, { ctx }) {
  api.post("/campsites/along", {
    config: { access: "anyone", costly: true },
    bodyLimit: MAX_ROUTE_BYTES,
    schema: {
      summary: "Campsites along a route, in the order they come",
      querystring: pageQuery,
      body: alongPageRequest,
    },
    handler: ({ user, query, body }) => listAlong(ctx, user, { ...query, ...body }),
  });

  api.post("/campsites/along/map", {
    config: { access: "anyone", costly: true },
    bodyLimit: MAX_ROUTE_BYTES,
    schema: { summary: "The pins of all the campsites along a route", body: alongRequest },
    handler: ({ user, body }) => mapAlong(ctx, user, body),
  });
}
