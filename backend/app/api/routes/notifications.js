import { prefsChanges, pushDevice } from "@campfern/common/schemas/notifications";

import { registerDevice, withdrawDevice } from "../../services/notifications/devices.js";
import { changePrefs, getPrefs } from "../../services/notifications/prefs.js";
import { noContent } from "../noContent.js";

export default async function notificationRoutes(api, { ctx }) {
  api.get("/me/notification-prefs", {
    config: { access: "signedIn" },
    schema: { summary: "Whether replies and mentions notify the user" },
    handler: ({ user }) => getPrefs(ctx, user),
  });

  api.patch("/me/notification-prefs", {
    config: { access: "signedIn" },
    schema: { summary: "Turn notifications of replies or mentions on or off", body: prefsChanges },
    handler: ({ user, body }) => changePrefs(ctx, user, body),
  });

  api.put("/me/push-token", {
    config: { access: "signedIn" },
    schema: { summary: "Push to this phone until it signs out", body: pushDevice },
    handler: noContent(({ user, body }) => registerDevice(ctx, user, body)),
  });

  api.post("/push-token/withdraw", {
    config: { access: "public" },
    schema: { summary: "Stop pushing to a phone that signed out with no signal", body: pushDevice },
    handler: noContent(({ body }) => withdrawDevice(ctx, body)),
  });
}
