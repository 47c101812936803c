import { asciiDigits, withoutInvisibles } from "./text.js";

const DOMAIN = /^([\w-]+\.)+([a-z]{2,}|xn--[\w-]+)$/;

/** One phone number as people write it, in a form that dials. Nothing if it is not one. */
export function readPhone(text) {
  const number = asciiDigits(withoutInvisibles(text))
    .trim()
    .replace(/^tel[.:]*|"[^"]*"|\(\p{L}[^)]*\)/giu, "")
    .trim()
    .replace(/^\(?(\++|00) ?/, "+")
    // The 0 in "+44 (0)1234" is dialled only without the country code.
    .replace(/^(\+\d+)[ -]?\(0\)/, "$1 ")
    .replace(/[\s()./\p{Pd}]+/gu, " ")
    .trim();
  return /^\+?(\d ?){6,15}$/.test(number) ? number : undefined;
}

// Not URL.canParse: once Node 20 has optimised it, it turns down hosts such as "bärensee.de".
function parseUrl(address) {
  try {
    return new URL(address);
  } catch {
    return undefined;
  }
}

/** One web address as people write it, as a link that opens. Nothing if it is not one. */
export function readWebsite(typed) {
  const text = withoutInvisibles(typed).trim();
  const address = /^https?:\/\//i.test(text) ? text : `https://${text}`;
  const isGarbled = /\s|^https?:\/\/[^/]*:\/\//i.test(address);
  const url = isGarbled ? undefined : parseUrl(address);
  if (!url || url.username || url.password || !DOMAIN.test(url.hostname)) return undefined;
  return url.href === `${address}/` ? address : url.href;
}
