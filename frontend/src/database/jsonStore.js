const NAMESPACE = "campfern.";

/** The interface of the device's stores, over a `storage` that holds strings as AsyncStorage does. */
export function jsonStore(storage) {
  return {
    /** Null when nothing is stored, or when what is stored is damaged. */
    async get(key) {
      const stored = await storage.getItem(NAMESPACE + key);
      try {
        return JSON.parse(stored ?? null);
      } catch {
        return null;
      }
    },

    set: (key, value) => storage.setItem(NAMESPACE + key, JSON.stringify(value)),

    remove: (key) => storage.removeItem(NAMESPACE + key),

    /** The keys that start with `prefix`, sorted. */
    async keys(prefix) {
      const all = await storage.getAllKeys();
      const matching = all.filter((key) => key.startsWith(NAMESPACE + prefix));
      return matching.map((key) => key.slice(NAMESPACE.length)).sort();
    },
  };
}
