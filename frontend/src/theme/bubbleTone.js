const PLAIN = {
  ground: "surface",
  inset: "surfaceSunken",
  ink: "primary",
  text: "text",
  soft: "textSoft",
};
const OWN = {
  ground: "brandRaised",
  inset: "brand",
  ink: "accent",
  text: "onBrand",
  soft: "onBrandSoft",
};

/** The colours of a chat bubble, as palette names. `colour` is its author's chat colour, if any. */
export function bubbleTone(colour, isOwn) {
  if (!colour) return isOwn ? OWN : PLAIN;
  const ink = `chat${colour[0].toUpperCase()}${colour.slice(1)}`;
  return { ...PLAIN, ground: `${ink}Soft`, inset: "surface", ink };
}
