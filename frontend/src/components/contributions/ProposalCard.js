import { useTranslation } from "react-i18next";

import PendingMark from "../outbox/PendingMark";
import RefusedNotice from "../outbox/RefusedNotice";
import Excerpt from "../posts/Excerpt";
import FactChanges from "../proposals/FactChanges";
import Tag from "../ui/Tag";
import ContributionCard from "./ContributionCard";
import ModeratorNote from "./ModeratorNote";

const ACCEPTED = { tone: "success", icon: "check" };

const LOOKS = {
  pending: { tone: "warning", icon: "hourglass-half" },
  approved: ACCEPTED,
  applied: ACCEPTED,
  rejected: { tone: "danger", icon: "xmark" },
};

/** A suggestion, correction or claim, with what a moderator made of it. */
export default function ProposalCard({ item }) {
  const { t } = useTranslation();
  const { row, status = "pending" } = item;
  const state =
    row && row.state !== "sent" ? (
      <PendingMark brief row={row} />
    ) : (
      <Tag {...LOOKS[status]} label={t(`contributions.states.${status}`)} />
    );

  return (
    <ContributionCard item={item} trailing={state}>
      {item.field && <FactChanges changes={[{ field: item.field, to: item.proposed }]} />}
      <Excerpt text={item.note ?? item.evidenceNote} />
      <ModeratorNote note={item.decisionNote} />
      {row?.refusal && <RefusedNotice row={row} />}
    </ContributionCard>
  );
}
