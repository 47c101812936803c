import { Directory, File, Paths } from "expo-file-system";

// Not the document directory: that is backed up, and tiles can be downloaded again.
const root = () => new Directory(Paths.cache, "tiles");

/** react-native-maps keeps each tile at `z/x/y` under this, and touches it at each use. */
export const tileCachePath = () => decodeURIComponent(root().uri.replace(/^file:\/\/|\/$/g, ""));

// The system may empty the cache directory at any moment.
const inside = (entry) => (entry instanceof Directory && entry.exists ? entry.list() : []);
const removeIfThere = (entry) => entry.exists && entry.delete();

const asTile = (file) => ({
  id: file.uri,
  bytes: file.size,
  usedAt: file.lastModified,
});

/** The cache in small groups: one for each column of the map. */
export function* tileGroups() {
  for (const zoom of inside(root())) {
    for (const column of inside(zoom)) {
      yield {
        tiles: () => inside(column).map(asTile),
        bytes: () => column.size ?? 0,
        erase: () => removeIfThere(column),
      };
    }
  }
}

export const readTile = async (id) => new File(id).bytes();

export const removeTile = (id) => removeIfThere(new File(id));
