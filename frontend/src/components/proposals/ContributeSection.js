import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useAccount from "../../hooks/useAccount";
import useContributions from "../../hooks/useContributions";
import useMayEdit from "../../hooks/useMayEdit";
import useOutboxRows from "../../hooks/useOutboxRows";
import UnsentCard from "../outbox/UnsentCard";
import Card from "../ui/Card";
import MenuRow from "../ui/MenuRow";
import Section from "../ui/Section";

const EDIT = { screen: "OwnerEdit", icon: "pen-to-square", title: "owner.edit" };
const LOG = { screen: "EditLog", icon: "clock-rotate-left", title: "owner.log.title" };
const REPORT = { screen: "ReportInfo", icon: "pen", title: "correct.title" };
const CLAIM = { screen: "Claim", icon: "key", title: "claim.action" };

/** On Campsite Detail: editing for those who may, and for everyone else, ways to put it right. */
export default function ContributeSection({ site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const mayEdit = useMayEdit(site);
  const corrections = useOutboxRows(
    ({ kind, payload, state }) =>
      kind === "correctCampsite" && payload.campsiteId === site.id && state !== "sent",
  );

  const rowTo = ({ screen, icon, title }) => (
    <MenuRow
      icon={icon}
      title={t(title)}
      onPress={() => navigation.navigate(screen, { campsiteId: site.id })}
    />
  );
  const isOwner = site.ownerUserIds?.includes(user?.id);
  const claim = rowTo(CLAIM);

  return (
    <Section title={t(mayEdit ? "owner.section" : "correct.section")}>
      <Card rows>
        {mayEdit && rowTo(EDIT)}
        {mayEdit && rowTo(LOG)}
        {!mayEdit && rowTo(REPORT)}
        {!isOwner && (user ? <UnlessClaimed site={site}>{claim}</UnlessClaimed> : claim)}
      </Card>
      {corrections.map((row) => (
        <UnsentCard key={row.id} row={row} />
      ))}
    </Section>
  );
}

function UnlessClaimed({ site, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const claim = useContributions("claims").items.find(
    ({ campsiteId, status = "pending" }) => campsiteId === site.id && status === "pending",
  );
  if (!claim) return children;

  const isUnsent = claim.row && claim.row.state !== "sent";
  const unsentText = claim.row?.refusal ? "outbox.refused" : "outbox.waiting";
  return (
    <MenuRow
      icon={claim.row?.refusal ? "circle-exclamation" : "hourglass-half"}
      title={t("claim.yours")}
      subtitle={t(isUnsent ? unsentText : "claim.waiting")}
      danger={Boolean(claim.row?.refusal)}
      onPress={() => navigation.navigate("Contributions", { list: "claims" })}
    />
  );
}
