const { readFileSync } = require("node:fs");
const path = require("node:path");
const { far } = require("@fortawesome/free-regular-svg-icons");
const { fas } = require("@fortawesome/free-solid-svg-icons");
const { globSync } = require("tinyglobby");

const SOURCES = { cwd: path.join(__dirname, "../src"), ignore: "tests", absolute: true };

function quotedWords() {
  const texts = globSync("**/*.js", SOURCES).map((file) => readFileSync(file, "utf8"));
  return [...new Set(texts.join("\n").match(/(?<=")[a-z][a-z\d-]+(?=")/g))].sort();
}

/** A pack's drawings under each of their names, the older ones too. */
const byName = (pack) =>
  new Map(
    Object.values(pack).flatMap(({ iconName, icon: [width, , otherNames, , d] }) =>
      [iconName, ...otherNames].map((name) => [name, { width, d }]),
    ),
  );

/**
 * The Font Awesome icons that the app may draw, each as `{ name, width, d }`. Names reach
 * `Icon` through props and tables, so any word in quotes that is an icon's name counts.
 */
exports.iconsInUse = function iconsInUse() {
  const [solid, regular] = [byName(fas), byName(far)];
  return quotedWords()
    .flatMap((word) => [
      { name: word, ...solid.get(word) },
      { name: `${word}-outline`, ...regular.get(word) },
    ])
    .filter(({ d }) => d);
};
