import { foldText } from "@campfern/common/fold";
import { filterByText } from "@campfern/common/match";

const SENTENCE = /[^\n.。]+[.。]?/g;
const KANA = /[\u3041-\u3096]/g;
const WEIGHT = { article: 1, title: 1, sentence: 0.1 };
/** An article that scores less than this share of the best has only a question's small words. */
const RELEVANT_SHARE = 1 / 3;

function passagesOf({ id, title, body }) {
  const sentences = body.replaceAll("`", "").match(SENTENCE);
  return [title, ...sentences].map((text, index) => ({
    id,
    kind: index === 0 ? "title" : "sentence",
    text: text.trim(),
    folded: foldText(text),
  }));
}

/**
 * A word counts inside another too: Japanese has no spaces, German joins its nouns and Arabic its
 * articles. In this much text most words are one typo from another, so typos are a last resort.
 */
function passagesWith(word, passages) {
  const exact = passages.filter(({ folded }) => folded.includes(word));
  if (exact.length > 0) return exact;
  return filterByText(passages, word, ({ folded }) => [folded.replace(KANA, " $& ")]);
}

/** A long word that few articles hold says the most about what is wanted. */
function lookUp(word, passages) {
  const found = passagesWith(word, passages);
  return { found, rarity: word.length / new Set(found.map(({ id }) => id)).size };
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const bestFirst = (a, b) => b.score - a.score;

function rate(article, words) {
  const hits = words
    .map(({ found, rarity }) => ({ own: found.filter(({ id }) => id === article.id), rarity }))
    .filter(({ own }) => own.length > 0);
  const weightOf = (own) => WEIGHT.article + sum(own.map(({ kind }) => WEIGHT[kind]));
  const rarityIn = (passage) =>
    sum(hits.map(({ own, rarity }) => (own.includes(passage) ? rarity : 0)));
  const [excerpt] = hits
    .flatMap(({ own }) => own.filter(({ kind }) => kind === "sentence"))
    .map((passage) => ({ text: passage.text, score: rarityIn(passage) }))
    .sort(bestFirst);
  const score = sum(hits.map(({ own, rarity }) => rarity * weightOf(own)));
  return { ...article, score, excerpt: excerpt?.text };
}

/** The articles about a word or a whole question, best first, each with a telling `excerpt`. */
export function searchArticles(articles, typedText) {
  const passages = articles.flatMap(passagesOf);
  const words = foldText(typedText)
    .split(" ")
    .map((word) => lookUp(word, passages));
  const rated = articles.map((article) => rate(article, words)).sort(bestFirst);
  return rated.filter(({ score }) => score > rated[0].score * RELEVANT_SHARE);
}
