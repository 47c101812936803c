import { addCollection } from "../../support/collections.js";
import { authorOnly, signedIn } from "../statuses.js";

const body = { name: "Autumn" };

async function aCollection({ author, site }) {
  const { id } = await addCollection(author);
  return { params: { id, campsiteId: site.id } };
}

// To anyone but its owner, a collection does not exist.
const ownerOnly = (status) => authorOnly(status, 404);

export default {
  "GET /collections": [signedIn()],
  "POST /collections": [signedIn(201), () => ({ body })],
  "PATCH /collections/:id": [
    ownerOnly(),
    async (given) => ({ ...(await aCollection(given)), body }),
  ],
  "DELETE /collections/:id": [ownerOnly(204), aCollection],
  "GET /collections/:id/campsites": [ownerOnly(), aCollection],
  "PUT /collections/:id/campsites/:campsiteId": [ownerOnly(), aCollection],
  "DELETE /collections/:id/campsites/:campsiteId": [ownerOnly(), aCollection],
  "GET /me/offline": [signedIn(402)],
  "GET /me/offline/:part": [signedIn(402), () => ({ params: { part: "routes" } })],
};
