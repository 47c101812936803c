import { isWriteTo } from "../utils/collectionWrites";
import { newId } from "../utils/newId";
import { discardRow, enqueue } from "./outbox/outbox";
import { outboxRows } from "./outbox/rows";

const queue = (kind, label, payload) => enqueue({ kind, lane: "favourites", label, payload });

const referenceTo = ({ id, name, unconfirmed }) => ({ id, name, unconfirmed });

export const aNewCollection = (name) => ({ id: newId(), name, unconfirmed: true });

export async function createCollection(name) {
  const collection = aNewCollection(name);
  await queue("createCollection", name, { id: collection.id, name });
  return collection;
}

export const renameCollection = ({ id }, name) => queue("renameCollection", name, { id, name });

export async function removeCollection({ id, name }) {
  const overtaken = outboxRows().filter((row) => isWriteTo({ id }, row));
  await queue("deleteCollection", name, { id });
  await Promise.all(overtaken.map(discardRow));
}

/** The row carries the campsite, so that it can be shown until the server has been told. */
export const saveCampsite = (collection, { distanceM, ...site }, label) =>
  queue("saveCampsite", label, { collection: referenceTo(collection), site });

export const unsaveCampsite = (collection, { id }, label) =>
  queue("unsaveCampsite", label, { collection: referenceTo(collection), site: { id } });
