import { Directory, File, Paths } from "expo-file-system";

// Not the cache directory, which the system may empty.
const folderOf = (userId) => new Directory(Paths.document, "offline", userId);

/** The offline store's bulky things, by file name. */
export function offlineFiles(userId) {
  const folder = folderOf(userId);
  const fileAt = (name) => new File(folder, name);
  const removeIfThere = async (entry) => entry.exists && entry.delete();
  return {
    prepare: () => folder.create({ intermediates: true, idempotent: true }),

    async write(name, content) {
      // A file under its real name is always whole.
      const draft = fileAt(`${name}.part`);
      await draft.write(typeof content === "string" ? content : new Uint8Array(content));
      await draft.move(fileAt(name), { overwrite: true });
    },

    names: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    text: (name) => fileAt(name).text(),
    imageUri: async (name) => fileAt(name).uri,
    bytes: async () => (folder.exists ? folder.size : 0),
    remove: (name) => removeIfThere(fileAt(name)),
    erase: () => removeIfThere(folder),
  };
}
