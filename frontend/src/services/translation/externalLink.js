import { openBrowserAsync } from "expo-web-browser";

export const siteOf = (link) => new URL(link).hostname;

/** Shares the text with the site that `link` names. */
export function openExternalLink(link, { text, target }) {
  const address = link
    .replaceAll("{target}", target)
    .replaceAll("{text}", encodeURIComponent(text));
  return openBrowserAsync(address, { windowFeatures: { noreferrer: true } });
}
