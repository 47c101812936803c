const KEY = "campfern.token";

// A browser has no keychain.
export const savedToken = {
  get: async () => localStorage.getItem(KEY),
  set: async (token) => localStorage.setItem(KEY, token),
  remove: async () => localStorage.removeItem(KEY),
};
