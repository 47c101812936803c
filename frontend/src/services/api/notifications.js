import { api } from "./client";

export const fetchInbox = ({ cursor, signal }) =>
  api.get("/me/notifications", { params: { cursor }, signal });

export const fetchUnread = ({ signal }) => api.get("/me/notifications/unread", { signal });

export const markInboxRead = (until) => api.post("/me/notifications/read", { until });

export const fetchNotificationPrefs = ({ signal }) => api.get("/me/notification-prefs", { signal });

export const patchNotificationPrefs = (changes) => api.patch("/me/notification-prefs", changes);

export const putPushToken = ({ platform, token, channel }) =>
  api.put("/me/push-token", { platform, token, channel });

export const withdrawPushToken = ({ platform, token }) =>
  api.post("/push-token/withdraw", { platform, token });
