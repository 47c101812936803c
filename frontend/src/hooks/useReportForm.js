import { newReport } from "@campfern/common/schemas/moderation";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { useDialogs } from "../context/DialogContext";
import { block } from "../services/blocking";
import { isOnline } from "../services/connection";
import { enqueue } from "../services/outbox/outbox";
import { newId } from "../utils/newId";
import useDraftForm from "./useDraftForm";

const schema = newReport.pick({ reason: true, note: true }).extend({ alsoBlock: z.boolean() });

/** `target` is `{ targetType, targetId }`. Its author, `person`, is not known after a link. */
export default function useReportForm(target, person) {
  const { t } = useTranslation();
  const { toast } = useDialogs();

  return useDraftForm(schema, {
    draftName: `report.${target.targetType}.${target.targetId}`,
    defaultValues: { reason: null, note: "", alsoBlock: false },
    async onSubmit({ alsoBlock, ...written }) {
      const payload = { id: newId(), ...target, ...written };
      await enqueue({ kind: "report", lane: "reports", label: person?.displayName, payload });
      if (alsoBlock && person) await block(person);
      toast(t(isOnline() ? "report.thanks" : "report.kept"));
    },
  });
}
