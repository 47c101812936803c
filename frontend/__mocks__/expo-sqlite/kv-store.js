const rows = new Map();

export default {
  getItem: async (key) => rows.get(key) ?? null,
  setItem: async (key, value) => void rows.set(key, value),
  removeItem: async (key) => void rows.delete(key),
  getAllKeys: async () => [...rows.keys()],
  clear: async () => rows.clear(),
};
