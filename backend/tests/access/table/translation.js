import { anyone, signedIn } from "../statuses.js";

export const parts = { translator: { translate: async () => ({}) } };

export default {
  "GET /config": [anyone()],
  "POST /translate": [signedIn(), () => ({ body: { text: "Bonjour", target: "en" } })],
};
