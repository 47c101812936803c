import { versionsOf, withKnown } from "@campfern/common/versions";

import { api } from "./client";
import { serverLink } from "./serverLink";

// No one is waiting for these, and on one bar of signal they need longer than a screen is given.
const inBackground = (signal) => ({ signal, timeout: 120_000 });

export const fetchPartVersions = async (signal) => (await api.get("/me/offline", { signal })).parts;

/** The items in `known` that have not changed are not downloaded again. */
export async function fetchPart(name, known, signal) {
  const request = { params: { have: versionsOf(known) }, ...inBackground(signal) };
  const { version, items } = await api.get(`/me/offline/${name}`, request);
  return { version, items: withKnown(items, known) };
}

export const downloadRoute = async ({ id }, signal) =>
  JSON.stringify(await api.get(`/me/routes/${id}`, inBackground(signal)));

export const downloadCover = ({ thumbnailUrl }, signal) =>
  api.get(serverLink(thumbnailUrl), { responseType: "arraybuffer", ...inBackground(signal) });
