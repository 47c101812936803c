import alea from "alea";

/**
 * Seeded randomness. `fork(key)` gives dice of their own to one part of the world, which then comes
 * out the same whether or not the other parts are ever made.
 */
export function createDice(seed) {
  const roll = alea(seed);
  const between = (low, high) => low + roll() * (high - low);
  const integer = (low, high) => Math.floor(between(low, high + 1));
  return {
    roll,
    between,
    integer,
    chance: (share) => roll() < share,
    angle: () => between(0, 2 * Math.PI),
    pick: (choices) => choices[integer(0, choices.length - 1)],
    /** Up to `count` different ones, in any order. */
    several(choices, count) {
      const left = [...choices];
      const length = Math.min(count, left.length);
      return Array.from({ length }, () => left.splice(integer(0, left.length - 1), 1)[0]);
    },
    fork: (key) => createDice(`${seed}/${key}`),
  };
}
