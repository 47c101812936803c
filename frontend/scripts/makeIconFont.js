const { mkdirSync } = require("node:fs");
const path = require("node:path");
const svg2ttf = require("svg2ttf");
const svgPath = require("svgpath");
const writeFileAtomic = require("write-file-atomic");

const { iconsInUse } = require("./iconsInUse");

const CREDIT = "Font Awesome Free 6 by Fonticons, Inc., under CC BY 4.0";

// Font Awesome's own grid and baseline.
const HEIGHT = 512;
const ASCENT = 448;

const FIRST_PRIVATE_CODE = 0xe000;

const FOLDER = path.join(__dirname, "../assets/generated");

function glyphOf({ name, code, width, d }) {
  // A font's y runs upwards from the baseline.
  const upright = svgPath(d).scale(1, -1).translate(0, ASCENT);
  return `<glyph glyph-name="${name}" unicode="&#${code};" horiz-adv-x="${width}" d="${upright}"/>`;
}

/** Makes a font of only the icons that the app names, a tenth the size of the whole one. */
module.exports = function makeIconFont() {
  const icons = iconsInUse().map((icon, index) => ({ ...icon, code: FIRST_PRIVATE_CODE + index }));
  const font = `<svg xmlns="http://www.w3.org/2000/svg">
    <font id="CampfernIcons" horiz-adv-x="${HEIGHT}">
      <font-face font-family="CampfernIcons" units-per-em="${HEIGHT}" ascent="${ASCENT}" descent="${ASCENT - HEIGHT}"/>
      ${icons.map(glyphOf).join("\n")}
    </font>
  </svg>`;
  const files = {
    // With no time in it, the same icons make the same file.
    "icons.ttf": Buffer.from(svg2ttf(font, { copyright: CREDIT, ts: 0 }).buffer),
    "icons.json": JSON.stringify(Object.fromEntries(icons.map(({ name, code }) => [name, code]))),
  };
  mkdirSync(FOLDER, { recursive: true });
  // Another bundler, or Jest, may be reading them.
  for (const name in files) writeFileAtomic.sync(path.join(FOLDER, name), files[name]);
};
