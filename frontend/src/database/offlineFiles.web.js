import { del, delMany, get, getMany, keys, set } from "idb-keyval";

const asDataUri = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export function offlineFiles(userId) {
  const folder = `offline/${userId}/`;
  const ownKeys = async () => (await keys()).filter((key) => key.startsWith(folder));
  const read = (name) => get(folder + name);
  return {
    // Asks the browser to spare this site when it frees space. Only a secure page may ask.
    prepare: () => void navigator.storage?.persist(),
    write: (name, content) => set(folder + name, content),
    names: async () => (await ownKeys()).map((key) => key.slice(folder.length)),
    text: read,
    imageUri: async (name) => asDataUri(new Blob([await read(name)], { type: "image/jpeg" })),
    bytes: async () => new Blob(await getMany(await ownKeys())).size,
    remove: (name) => del(folder + name),
    erase: async () => delMany(await ownKeys()),
  };
}
