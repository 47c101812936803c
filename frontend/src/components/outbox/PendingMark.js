import { useTranslation } from "react-i18next";

import Tag from "../ui/Tag";
import RefusedNotice from "./RefusedNotice";

/** Goes on an item that is still an outbox `row`. It shows nothing for any other. */
export default function PendingMark({ row, onEdit }) {
  const { t } = useTranslation();
  if (!row || row.state === "sent") return null;
  if (row.state === "refused") return <RefusedNotice row={row} onEdit={onEdit} />;
  if (row.state === "sending") return <Tag icon="arrow-up" label={t("outbox.sending")} />;
  return <Tag tone="warning" icon="clock" label={t("outbox.waiting")} />;
}
