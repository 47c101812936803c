import { MAX_ROUTE_BYTES } from "@campfern/common/route";
import { idParams, pageQuery } from "@campfern/common/schemas/fields";
import { newRoute, routeRequest } from "@campfern/common/schemas/routes";

import { planRoute } from "../../services/routing/planRoute.js";
import {
  deleteRoute,
  getRoute,
  listRoutes,
  listRouteSummaries,
  saveRoute,
} from "../../services/routing/savedRoutes.js";
import { noContent } from "../noContent.js";

export default async function routeRoutes(api, { ctx }) {
  api.post("/routes", {
    config: { access: "public", costly: true },
    schema: { summary: "Plan a route, without storing it", body: routeRequest },
    handler: ({ body }) => planRoute(ctx, body),
  });

  api.post("/me/routes", {
    config: { access: "signedIn", creates: true },
    bodyLimit: MAX_ROUTE_BYTES,
    schema: { summary: "Save a route", body: newRoute },
    handler: ({ user, body }) => saveRoute(ctx, user, body),
  });

  api.get("/me/routes", {
    config: { access: "signedIn" },
    schema: { summary: "One's saved routes, whole", querystring: pageQuery },
    handler: ({ user, query }) => listRoutes(ctx, user, query),
  });

  api.get("/me/routes/summaries", {
    config: { access: "signedIn" },
    schema: { summary: "All of one's saved routes, without their points and steps" },
    handler: ({ user }) => listRouteSummaries(ctx, user),
  });

  api.get("/me/routes/:id", {
    config: { access: "signedIn" },
    schema: { summary: "A saved route", params: idParams },
    handler: ({ user, params }) => getRoute(ctx, user, params.id),
  });

  api.delete("/me/routes/:id", {
    config: { access: "signedIn" },
    schema: { summary: "Delete a saved route", params: idParams },
    handler: noContent(({ user, params }) => deleteRoute(ctx, user, params.id)),
  });
}
