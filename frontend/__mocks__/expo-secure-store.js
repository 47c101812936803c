const keychain = new Map();

module.exports = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
};
