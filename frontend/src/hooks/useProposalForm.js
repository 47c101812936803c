import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";
import { isOnline } from "../services/connection";
import { enqueue } from "../services/outbox/outbox";
import { campsiteName } from "../utils/campsiteName";
import { newId } from "../utils/newId";
import useDraftForm from "./useDraftForm";
import useOutboxRows from "./useOutboxRows";

/** The row outlasts its replacement here, so that the form does not go blank as it closes. */
function useRefusedRow(kind, refusedId) {
  const [row] = useOutboxRows((each) => each.id === refusedId && each.kind === kind);
  const [kept, setKept] = useState(row);
  if (row && row.id !== kept?.id) setKept(row);
  return kept;
}

const asNewRecord = (checked) => ({ ...checked, id: newId() });

/**
 * A form with a draft, which queues a write of `kind` about `site`. `valuesFor(payload)` gives its
 * first values: the payload is that of the refused row that is being edited again, if any.
 */
export default function useProposalForm(
  schema,
  { kind, site, valuesFor, payloadOf = asNewRecord, thanks = "suggest.thanks", onSent },
) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const navigation = useNavigation();
  const refusedId = useRoute().params?.refusedId;
  const refused = useRefusedRow(kind, refusedId);
  const lane = site ? `${kind}.${site.id}` : kind;

  return useDraftForm(schema, {
    draftName: refusedId ?? lane,
    values: valuesFor(refused?.payload),
    resetOptions: { keepDirtyValues: true },
    onSubmit: (checked) =>
      enqueue({
        kind,
        lane,
        label: campsiteName(t, site ?? checked),
        payload: { ...payloadOf(checked), campsiteId: site?.id },
        replaces: refused?.id,
      }),
    onSent() {
      toast(t(isOnline() ? thanks : "suggest.kept"));
      if (onSent) onSent();
      else navigation.goBack();
    },
  });
}
