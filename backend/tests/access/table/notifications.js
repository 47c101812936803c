import { aPhone } from "../../support/push.js";
import { anyone, signedIn } from "../statuses.js";

export default {
  "GET /me/notification-prefs": [signedIn()],
  "PATCH /me/notification-prefs": [signedIn(), () => ({ body: { replies: false } })],
  "PUT /me/push-token": [signedIn(204), () => ({ body: aPhone() })],
  "POST /push-token/withdraw": [anyone(204), () => ({ body: aPhone() })],
};
