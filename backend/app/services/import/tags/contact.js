import { asciiDigits, withoutInvisibles } from "@campfern/common/text";

const PHONE_KEYS = ["phone", "contact:phone", "mobile", "contact:mobile", "phone:mobile"];
const WEBSITE_KEYS = ["website", "contact:website", "url"];
const DOMAIN = /^([\w-]+\.)+([a-z]{2,}|xn--[\w-]+)$/;

/** The first value that `read` accepts, of all those that `keys` list. */
const firstOf = (tags, keys, separator, read) =>
  keys
    .flatMap((key) => tags[key]?.split(separator) ?? [])
    .map((value) => read(withoutInvisibles(value).trim()))
    .find(Boolean);

function readPhone(text) {
  const number = asciiDigits(text)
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

function readWebsite(text) {
  const address = /^https?:\/\//i.test(text) ? text : `https://${text}`;
  const isGarbled = /\s|^https?:\/\/[^/]*:\/\//i.test(address);
  const url = isGarbled ? undefined : parseUrl(address);
  if (!url || url.username || url.password || !DOMAIN.test(url.hostname)) return undefined;
  return url.href === `${address}/` ? address : url.href;
}

export const contactOf = (tags) => ({
  phone: firstOf(tags, PHONE_KEYS, /[;,]|(?<=\d)[ /:]+(?=\+)|(?<=(?:\d\D?){8}) ?\/ ?/, readPhone),
  website: firstOf(tags, WEBSITE_KEYS, /;|[,\s]+(?=https?:|www\.)/, readWebsite),
});
