import punycode from "punycode/punycode.js";

// Bounded, since encoding takes time by the square of the length. Chinese keyboards type 。 for a dot.
const DOMAIN_IN_ANY_SCRIPT = /(?<=@)[\p{L}\p{M}\p{N}·・.。-]{1,253}$/u;

/** An address as it is stored and mailed to: `anna@müller.de` is `anna@xn--mller-kva.de`. */
export const asciiAddress = (address) => address.replace(DOMAIN_IN_ANY_SCRIPT, punycode.toASCII);

/** A stored address as its owner writes it. */
export function readableAddress(address) {
  try {
    const readable = punycode.toUnicode(address);
    return asciiAddress(readable) === address ? readable : address;
  } catch {
    // Its domain only looks like punycode.
    return address;
  }
}
