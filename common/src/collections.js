export const COLLECTION_NAME_LENGTH = { min: 1, max: 40 };

/** Over all of an account's collections. A campsite that is in two of them counts twice. */
export const MAX_SAVED_CAMPSITES = 2000;

/** More collections than this could only be empty ones. */
export const MAX_COLLECTIONS = MAX_SAVED_CAMPSITES;

/** How many of its newest campsites a Collection carries as its `preview`. */
export const PREVIEW_SIZE = 3;

/** The first collection is free. Those made with Plus stay when it ends. */
export const needsPlusForAnother = (collectionCount) => collectionCount >= 1;
