const listeners = { token: new Set(), received: new Set(), tapped: new Set() };

const listeningTo = (event) => (listener) => {
  listeners[event].add(listener);
  return { remove: () => listeners[event].delete(listener) };
};

/** What the phone's system knows and does. */
const system = {
  reset: () =>
    Object.assign(system, {
      permission: { granted: false, canAskAgain: true },
      lastTap: null,
      importances: {},
    }),
  emit: (event, value) => listeners[event].forEach((listener) => listener(value)),
};

module.exports = {
  system: system.reset(),
  AndroidImportance: { NONE: 2, HIGH: 6 },
  // An app can lower a channel's importance, and never raise it.
  setNotificationChannelAsync: jest.fn(async (id, { importance }) => {
    system.importances[id] = Math.min(importance, system.importances[id] ?? importance);
  }),
  getNotificationChannelAsync: async (id) => (id in system.importances ? { id } : null),
  deleteNotificationChannelAsync: async (id) => void delete system.importances[id],
  getPermissionsAsync: async () => system.permission,
  requestPermissionsAsync: jest.fn(async () => (system.permission = { granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: "ios", data: "device-token" })),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => void (system.lastTap = null),
  addPushTokenListener: listeningTo("token"),
  addNotificationReceivedListener: listeningTo("received"),
  addNotificationResponseReceivedListener: listeningTo("tapped"),
};
