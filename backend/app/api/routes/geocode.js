import { geocodeQuery } from "@campfern/common/schemas/geocode";

import { geocode } from "../../services/search/geocode.js";

export default async function geocodeRoutes(api, { ctx }) {
  api.get("/geocode", {
    config: { access: "anyone" },
    schema: { summary: "Find places and campsites by name", querystring: geocodeQuery },
    handler: ({ query }) => geocode(ctx, query),
  });
}
