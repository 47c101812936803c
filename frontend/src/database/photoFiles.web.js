import { del, get, keys, set } from "idb-keyval";

const keyOf = (userId, id = "") => `unsent-photos/${userId}/${id}`;

export const photoFiles = {
  async keep(userId, id, uri) {
    // Bytes, because Safari's private windows cannot store a Blob.
    const bytes = await (await fetch(uri)).arrayBuffer();
    URL.revokeObjectURL(uri);
    await set(keyOf(userId, id), bytes);
    return bytes.byteLength;
  },

  async read(userId, id) {
    const bytes = await get(keyOf(userId, id));
    return bytes ? new File([bytes], `${id}.jpg`, { type: "image/jpeg" }) : null;
  },

  async ids(userId) {
    const own = (await keys()).filter((key) => key.startsWith(keyOf(userId)));
    return own.map((key) => key.slice(keyOf(userId).length));
  },

  remove: (userId, id) => del(keyOf(userId, id)),

  dropPicked: (uri) => URL.revokeObjectURL(uri),
};
