import { routeTo } from "../../support/roads.js";
import { anyone } from "../statuses.js";

const toSite = ({ site }) => ({ body: { points: routeTo(site).points, tents: true } });

export default {
  "POST /campsites/along": [anyone(), toSite],
  "POST /campsites/along/map": [anyone(), toSite],
  "GET /campsites/batch": [anyone(), ({ site }) => ({ query: { ids: site.id } })],
};
