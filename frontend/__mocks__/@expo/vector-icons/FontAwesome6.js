// Screen readers skip a hidden icon, but Testing Library would count its glyph in a button's name.
export default function FontAwesome6() {
  return null;
}
