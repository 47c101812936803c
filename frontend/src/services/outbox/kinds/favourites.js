import {
  isWholeCampsite,
  targetOf,
  withCollection,
  withoutCollection,
} from "../../../utils/collectionWrites";
import {
  deleteCollection,
  deleteSaved,
  patchCollection,
  postCollection,
  putSaved,
} from "../../api/collections";
import {
  changeKnownCollections,
  COLLECTIONS_KEY,
  knownCollections,
  loadCollections,
} from "../../knownCollections";
import { keepCampsite } from "../../offline/keep";

async function findTarget(collection, request) {
  const isConfirmed =
    !collection.unconfirmed || targetOf(knownCollections(), { id: collection.id });
  return isConfirmed ? collection : targetOf(await loadCollections(request), collection);
}

async function findOrMakeTarget(collection, request) {
  try {
    return (await findTarget(collection, request)) ?? (await postCollection(collection, request));
  } catch (error) {
    // Another device made the one free collection at the same moment.
    const rival = error.status === 402 && (await findTarget(collection, request));
    if (!rival) throw error;
    return rival;
  }
}

const takeAnswer = (answer) => changeKnownCollections((known) => withCollection(known, answer));

const aWrite = { icon: "heart", invalidates: () => [COLLECTIONS_KEY], onSent: takeAnswer };

export default {
  createCollection: { ...aWrite, title: "favourites.newCollection", send: postCollection },

  renameCollection: {
    ...aWrite,
    title: "favourites.unsent.rename",
    // A collection that is gone, or was never needed, needs no new name.
    deletes: true,
    send: patchCollection,
  },

  deleteCollection: {
    ...aWrite,
    title: "favourites.unsent.delete",
    deletes: true,
    send: deleteCollection,
    onSent: (_, gone) => changeKnownCollections((known) => withoutCollection(known, gone)),
  },

  saveCampsite: {
    ...aWrite,
    title: "favourites.unsent.save",
    send: async ({ collection, site }, request) =>
      putSaved(await findOrMakeTarget(collection, request), site, request),
    invalidates: () => [COLLECTIONS_KEY, ["campsites", "list", "saved"]],
    onSent(answer, { site }) {
      if (isWholeCampsite(site)) keepCampsite(site);
      takeAnswer(answer);
    },
  },

  unsaveCampsite: {
    ...aWrite,
    title: "favourites.unsent.unsave",
    deletes: true,
    async send({ collection, site }, request) {
      const target = await findTarget(collection, request);
      return target && deleteSaved(target, site, request);
    },
  },
};
