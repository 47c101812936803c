/** The Android channel that the app makes first, and that a push names unless the app gave another. */
export const CHAT_CHANNEL = "chat";
