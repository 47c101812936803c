import { useMemo } from "react";

import { withChanges } from "../utils/editableFacts";
import useOutboxRows from "./useOutboxRows";

export const useEditRows = (campsiteId) =>
  useOutboxRows(
    ({ kind, payload, state }) =>
      kind === "editCampsite" && payload.campsiteId === campsiteId && state !== "sent",
  );

const applyRow = (site, row) => (row.refusal ? site : withChanges(site, row.payload.changes));

/** `site`, if it has loaded, with the user's edits that are still on their way. */
export function useWithUnsentEdits(site) {
  const rows = useEditRows(site?.id);
  return useMemo(() => rows.reduce(applyRow, site), [rows, site]);
}
