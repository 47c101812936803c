import { clear, createStore, delMany, get, getMany, keys, set, setMany } from "idb-keyval";

const store = createStore("campfern-tiles", "tiles");

// A tile's size and last use are kept apart from its picture, so that a sweep reads little.
const USE = "use:";
const usageOf = (id, png) => [USE + id, { id, bytes: png.length, usedAt: Date.now() }];

async function tiles() {
  const uses = (await keys(store)).filter((key) => key.startsWith(USE));
  return (await getMany(uses, store)).filter(Boolean);
}

export const tileGroups = () => [
  {
    tiles,
    bytes: async () => (await tiles()).reduce((sum, { bytes }) => sum + bytes, 0),
    erase: () => clear(store),
  },
];

export const readTile = async (id) => get(id, store);

export const removeTile = (id) => delMany([id, USE + id], store);

// On phones, react-native-maps does these two itself.
export const writeTile = async (id, png) => setMany([[id, png], usageOf(id, png)], store);
export const touchTile = async (id, png) => set(...usageOf(id, png), store);
