import { foldText } from "@campfern/common/fold";

// Not the @ of an e-mail address. Any other letter may precede it: Chinese is written without spaces.
const AT_SIGN = /(?<![a-z\d])[@＠]/gi;
const BEING_TYPED = new RegExp(`${AT_SIGN.source}(?!\\s)([^@＠\\n]{0,30})$`, "i");

// Where words are set apart by spaces, a name ends with its word: @Ann is not in @Anna.
const GOES_ON = /^(?![\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af])[\p{L}\p{M}\p{N}]/u;

/** The mention that ends at `caret`, as `{ start, typed }`, or null. A name may hold spaces. */
export function mentionAt(text, caret) {
  const match = BEING_TYPED.exec(text.slice(0, caret));
  return match && { start: match.index, typed: match[1] };
}

/** Gives the new `text`, and the `caret` behind the name. */
export function completeMention(text, { start, typed }, { displayName }) {
  const head = `${text.slice(0, start)}@${displayName} `;
  const tail = text.slice(start + 1 + typed.length).replace(/^ /, "");
  return { text: head + tail, caret: head.length };
}

function beginsWithName(text, name) {
  const isSame = text.slice(0, name.length).toLowerCase() === name.toLowerCase();
  return isSame && !GOES_ON.test(text.slice(name.length));
}

/** Whether `typed` has gone past the whole of a person's name. */
export const isPastName = (typed, { displayName }) =>
  typed.length > displayName.length && beginsWithName(typed, displayName);

export const matchingPeople = (people, typed) =>
  people.filter(
    (person) =>
      foldText(person.displayName).includes(foldText(typed)) && !isPastName(typed, person),
  );

/** `text` in parts, each `{ text }`, with the `person` where it mentions one of `people`. */
export function splitMentions(text, people) {
  const longestFirst = [...people].sort((a, b) => b.displayName.length - a.displayName.length);
  const parts = [];
  let done = 0;
  for (const { index } of text.matchAll(AT_SIGN)) {
    const rest = text.slice(index + 1);
    const person = longestFirst.find(({ displayName }) => beginsWithName(rest, displayName));
    if (!person || index < done) continue;
    const end = index + 1 + person.displayName.length;
    parts.push({ text: text.slice(done, index) }, { text: text.slice(index, end), person });
    done = end;
  }
  return [...parts, { text: text.slice(done) }].filter((part) => part.text);
}

export const distinctPeople = (people) => [...new Map(people.map((one) => [one.id, one])).values()];

export const mentionedIn = (text, people) =>
  distinctPeople(splitMentions(text, people).flatMap(({ person }) => person ?? []));

/**
 * `text`, followed by those of `people` whom it does not name. A mention is stored by id, so its
 * person may have changed their name since, and another client need not have written it at all.
 */
export function namingAll(text, people) {
  if (people.length === 0) return text;
  const named = mentionedIn(text, people);
  const unnamed = people.filter((person) => !named.includes(person));
  return [text, ...unnamed.map(({ displayName }) => `@${displayName}`)].join(" ");
}
