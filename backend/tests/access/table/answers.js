import { signedIn } from "../statuses.js";

export default {
  "PUT /campsites/:id/answers/:fact": [
    signedIn(),
    ({ site }) => ({ params: { id: site.id, fact: "showers" }, body: { value: true } }),
  ],
};
