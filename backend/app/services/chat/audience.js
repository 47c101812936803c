/** Sets of members by a key, with no empty set left behind. */
function createGroups() {
  const groups = new Map();
  return {
    of: (key) => groups.get(key) ?? [],
    has: (key) => groups.has(key),
    all: () => [...groups.values()].flatMap((members) => [...members]),
    isEmpty: () => groups.size === 0,
    add(key, member) {
      groups.set(key, (groups.get(key) ?? new Set()).add(member));
    },
    remove(key, member) {
      groups.get(key)?.delete(member);
      if (groups.get(key)?.size === 0) groups.delete(key);
    },
  };
}

/** The readers of one instance: by their user's id, and by the room that they have joined. */
export const createAudience = () => ({ users: createGroups(), rooms: createGroups() });
