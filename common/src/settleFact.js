import { NOT_SURE } from "./answers.js";

const ENOUGH_CAMPERS = 2;

/** Campsites change, so years of old answers must not outvote this summer's. */
export const ANSWERS_COUNTED = 10;

const newestFirst = (a, b) => b.at - a.at || a.value - b.value;

/** The value that most of `answers` give, as `{ value, count, at }`. A tie goes to the newest. */
function mostGiven(answers) {
  const tallies = answers.map(({ value, at }) => {
    const count = answers.filter((other) => other.value === value).length;
    return { value, count, at };
  });
  return tallies.sort((a, b) => b.count - a.count || newestFirst(a, b))[0] ?? null;
}

function clearMajority(answers) {
  const leader = mostGiven(answers);
  const isClear = leader?.count >= ENOUGH_CAMPERS && leader.count * 3 >= answers.length * 2;
  return isClear ? leader : null;
}

/**
 * What campers' answers make of one fact. `known` is its value without them, or null. Each answer
 * is one camper's `{ value, at, judged }`; once `judged`, it can only confirm what is known.
 *
 * Gives the `value` to show, the campers in `support` of it, and any `dispute`: how many are against
 * it, and the value that most of them give. Those two are `{ value, count, at }`, or null.
 */
export function settleFact(known, answers) {
  const counted = answers
    .filter(({ value, judged }) => value !== NOT_SURE && (!judged || value === known))
    .sort(newestFirst)
    .slice(0, ANSWERS_COUNTED);

  if (known === null) {
    const support = clearMajority(counted);
    return { value: support?.value ?? null, support, dispute: null };
  }

  const against = counted.filter(({ value }) => value !== known);
  return {
    value: known,
    support: mostGiven(counted.filter(({ value }) => value === known)),
    dispute:
      against.length >= ENOUGH_CAMPERS ? { ...mostGiven(against), count: against.length } : null,
  };
}
