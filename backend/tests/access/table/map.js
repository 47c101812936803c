import { plainImage } from "../../support/community.js";
import { anyone } from "../statuses.js";

export const parts = {
  tileSource: { fetchTile: async () => ({ png: await plainImage().png().toBuffer() }) },
};

const bbox = "1,42,2,43";

export default {
  "GET /campsites": [anyone(), () => ({ query: { bbox } })],
  "GET /campsites/map": [anyone(), () => ({ query: { bbox, zoom: 9 } })],
  "GET /campsites/:id": [anyone(), ({ site }) => ({ params: site })],
  "GET /geocode": [anyone(), () => ({ query: { q: "meadow" } })],
  "GET /tiles/:z/:x/:y.png": [anyone(), () => ({ params: { z: 1, x: 0, y: 1 } })],
  "GET /tiles/*": [anyone(404)],
};
