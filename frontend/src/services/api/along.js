import { OUTLINE_TOLERANCE_M, outlineOf } from "@campfern/common/line/outline";

import { api } from "./client";

/** Only the line's outline is sent, so the answer may also hold pins that are a little too far. */
export function fetchPinsAlong(line, filters, signal) {
  const search = { ...filters, points: outlineOf(line), toleranceM: OUTLINE_TOLERANCE_M };
  return api.post("/campsites/along/map", search, { signal });
}

export const fetchCampsiteBatch = (ids, signal) =>
  api.get("/campsites/batch", { params: { ids }, signal });
