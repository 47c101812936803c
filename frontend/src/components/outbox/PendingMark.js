import { useTranslation } from "react-i18next";

import Tag from "../ui/Tag";
import RefusedNotice from "./RefusedNotice";

/**
 * Goes on an item that is still an outbox `row`, and shows nothing for any other. Where there is no
 * room for a refusal's reason and buttons, it is `brief`.
 */
export default function PendingMark({ row, brief, onEdit, style }) {
  const { t } = useTranslation();
  if (!row || row.state === "sent") return null;
  if (row.state === "refused") {
    if (brief)
      return (
        <Tag tone="danger" icon="circle-exclamation" label={t("outbox.refused")} style={style} />
      );
    return <RefusedNotice row={row} onEdit={onEdit} />;
  }
  if (row.state === "sending")
    return <Tag icon="arrow-up" label={t("outbox.sending")} style={style} />;
  return <Tag tone="warning" icon="clock" label={t("outbox.waiting")} style={style} />;
}
