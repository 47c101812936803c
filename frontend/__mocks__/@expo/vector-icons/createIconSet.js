// Screen readers skip a hidden icon, but Testing Library would count its glyph in a button's name.
export default function createIconSet(glyphs) {
  return function Glyph({ name }) {
    if (!(name in glyphs)) throw new Error(`The icon font has no "${name}".`);
    return null;
  };
}
