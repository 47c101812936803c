import { routeTo } from "../../support/roads.js";
import { anyone, authorOnly, signedIn } from "../statuses.js";

const saved = async ({ author, site }) => ({
  params: (await author.post("/me/routes", routeTo(site))).body,
});

export const parts = { router: { route: async () => ({}) } };

export default {
  "POST /routes": [
    anyone(),
    ({ site }) => ({
      body: { from: { lat: 42.5, lon: 1.5 }, campsiteId: site.id, vehicle: { heightM: 3 } },
    }),
  ],
  "POST /me/routes": [signedIn(201), ({ site }) => ({ body: routeTo(site) })],
  "GET /me/routes": [signedIn()],
  "GET /me/routes/summaries": [signedIn()],
  "GET /me/routes/:id": [authorOnly(200, 404), saved],
  "DELETE /me/routes/:id": [authorOnly(204, 404), saved],
};
