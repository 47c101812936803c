import { questionsAbout } from "@campfern/common/answers";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";
import { enqueue } from "../services/outbox/outbox";
import { campsiteName } from "../utils/campsiteName";
import { isWholeCampsite } from "../utils/collectionWrites";
import { errorText } from "../utils/errorText";
import { dotted } from "../utils/format";
import useAccount from "./useAccount";
import useAccountAction from "./useAccountAction";
import useOutboxRows from "./useOutboxRows";

/**
 * The user's answers about `site` by fact, sent or not, and the `questions` left for them. An owner
 * edits instead, and is not asked.
 */
export default function useAnswers(site) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const { user } = useAccount();
  const rows = useOutboxRows(
    ({ kind, payload }) => kind === "answerFact" && payload.campsiteId === site.id,
  );

  const answer = useAccountAction((fact, value) =>
    enqueue({
      kind: "answerFact",
      lane: `answers.${site.id}`,
      label: dotted(campsiteName(t, site), t(`campsite.facts.${fact}`)),
      payload: { campsiteId: site.id, fact, value },
      replaces: rows.findLast(({ payload }) => payload.fact === fact)?.id,
    }).catch((error) => toast(errorText(t, error))),
  );

  const mine = { ...site.myAnswers };
  for (const { payload, refusal } of rows) if (!refusal) mine[payload.fact] = payload.value;

  const isAsked =
    isWholeCampsite(site) && !user?.suspended && !site.ownerUserIds?.includes(user?.id);
  // A campsite from a list or from the offline store comes without its questions.
  const questions = isAsked ? (site.questions ?? questionsAbout(site)) : [];

  return {
    isAsked,
    questions: questions.filter((fact) => !(fact in mine)),
    mine,
    unsent: rows.filter(({ state }) => state !== "sent"),
    answer,
  };
}
