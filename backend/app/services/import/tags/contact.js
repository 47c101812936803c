import { readPhone, readWebsite } from "@campfern/common/contact";

const PHONE_KEYS = ["phone", "contact:phone", "mobile", "contact:mobile", "phone:mobile"];
const WEBSITE_KEYS = ["website", "contact:website", "url"];

/** The first value that `read` accepts, of all those that `keys` list. */
const firstOf = (tags, keys, separator, read) =>
  keys
    .flatMap((key) => tags[key]?.split(separator) ?? [])
    .map(read)
    .find(Boolean);

export const contactOf = (tags) => ({
  phone: firstOf(tags, PHONE_KEYS, /[;,]|(?<=\d)[ /:]+(?=\+)|(?<=(?:\d\D?){8}) ?\/ ?/, readPhone),
  website: firstOf(tags, WEBSITE_KEYS, /;|[,\s]+(?=https?:|www\.)/, readWebsite),
});
