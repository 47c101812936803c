import { Directory, File, Paths } from "expo-file-system";

// The system may empty the cache, and iOS moves the document directory at each update, so a photo
// is kept in the latter and known only by its id.
const folderOf = (userId) => new Directory(Paths.document, "unsent-photos", userId);
const fileOf = (userId, id) => new File(folderOf(userId), `${id}.jpg`);

/** The photos that each account has picked and not yet sent. */
export const photoFiles = {
  /** Takes over the image at `uri`, and resolves to its size in bytes. */
  async keep(userId, id, uri) {
    folderOf(userId).create({ intermediates: true, idempotent: true });
    await new File(uri).move(fileOf(userId, id));
    return fileOf(userId, id).size;
  },

  /** The photo as FormData takes it, or null if it is gone. */
  async read(userId, id) {
    const { exists, uri, name } = fileOf(userId, id);
    return exists ? { uri, name, type: "image/jpeg" } : null;
  },

  async ids(userId) {
    const folder = folderOf(userId);
    return folder.exists ? folder.list().map(({ name }) => name.replace(".jpg", "")) : [];
  },

  async remove(userId, id) {
    const file = fileOf(userId, id);
    if (file.exists) file.delete();
  },

  /** The URIs of what was written to the picker's folder since `time`. A shot not taken is an empty file. */
  pickedSince(time) {
    const folder = new Directory(Paths.cache, "ImagePicker");
    const files = folder.exists ? folder.list() : [];
    return files.filter((file) => file.size > 0 && file.lastModified >= time).map(({ uri }) => uri);
  },

  /** Frees the picker's own copy of a photo, which is full size and still has its GPS tags. */
  dropPicked(uri) {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  },
};

export const keptPhotoUri = (userId, id) => fileOf(userId, id).uri;
