import { del, get, keys, set } from "idb-keyval";

import { jsonStore } from "./jsonStore";

export const keyValue = jsonStore({
  getItem: get,
  setItem: set,
  removeItem: del,
  getAllKeys: keys,
});
