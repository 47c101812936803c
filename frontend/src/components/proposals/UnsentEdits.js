import { useTranslation } from "react-i18next";

import { useEditRows } from "../../hooks/useUnsentEdits";
import PendingMark from "../outbox/PendingMark";
import Card from "../ui/Card";
import Text from "../ui/Text";
import FactChanges from "./FactChanges";

const listed = (changes) => Object.entries(changes).map(([field, to]) => ({ field, to }));

/** The user's edits of a campsite that the server does not have, or has refused. */
export default function UnsentEdits({ campsiteId, style }) {
  const { t } = useTranslation();
  return useEditRows(campsiteId).map((row) => (
    <Card key={row.id} style={style}>
      <Text variant="heading">{t("owner.yours")}</Text>
      <FactChanges changes={listed(row.payload.changes)} />
      <PendingMark row={row} />
    </Card>
  ));
}
