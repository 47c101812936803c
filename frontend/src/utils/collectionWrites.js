// What each unsent write does to the list of collections. A collection is `unconfirmed` until the
// server is known to have it.

const has = (collections, { id }) => collections.some((collection) => collection.id === id);

const unconfirmed = ({ id, name }) => ({
  id,
  name,
  campsiteIds: [],
  preview: [],
  unconfirmed: true,
});

export const withCollection = (collections, changed) =>
  has(collections, changed)
    ? collections.map((collection) => (collection.id === changed.id ? changed : collection))
    : [...collections, changed];

export const withoutCollection = (collections, { id }) =>
  collections.filter((collection) => collection.id !== id);

/**
 * The collection that a heart belongs in. A device that had seen none made one up for its first
 * heart; if the account turns out to have one after all, the heart goes there.
 */
export const targetOf = (collections, wanted) =>
  collections.find(({ id }) => id === wanted.id) ??
  (wanted.unconfirmed ? collections[0] : undefined);

const WRITES = {
  createCollection: (collections, made) =>
    has(collections, made) ? collections : [...collections, unconfirmed(made)],

  renameCollection: (collections, { id, name }) =>
    collections.map((collection) => (collection.id === id ? { ...collection, name } : collection)),

  deleteCollection: withoutCollection,

  saveCampsite(collections, { collection, site }) {
    const target =
      targetOf(collections, collection) ?? (collection.unconfirmed && unconfirmed(collection));
    if (!target || target.campsiteIds.includes(site.id)) return collections;
    const campsiteIds = [...target.campsiteIds, site.id];
    return withCollection(collections, { ...target, campsiteIds });
  },

  unsaveCampsite(collections, { collection, site }) {
    const target = targetOf(collections, collection);
    if (!target) return collections;
    const campsiteIds = target.campsiteIds.filter((id) => id !== site.id);
    return withCollection(collections, { ...target, campsiteIds });
  },
};

export const isCollectionWrite = (row) => row.kind in WRITES;

export const isWriteTo = ({ id }, row) =>
  isCollectionWrite(row) && (row.payload.collection ?? row.payload).id === id;

export const applyWrites = (collections, rows) =>
  rows.reduce((soFar, { kind, payload }) => WRITES[kind](soFar, payload), collections);

/** A heart on the map's preview card may come before more than the pin has loaded. */
export const isWholeCampsite = (site) => Boolean(site?.updatedAt);
