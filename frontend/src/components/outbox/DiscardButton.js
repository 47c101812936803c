import { useTranslation } from "react-i18next";

import { useDialogs } from "../../context/DialogContext";
import { discardRow } from "../../services/outbox/outbox";
import Button from "../ui/Button";

export default function DiscardButton({ row, ...button }) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const label = t("outbox.discard");

  async function askFirst() {
    const question = { title: t("outbox.discardQuestion"), confirmLabel: label, danger: true };
    if (await confirm(question)) await discardRow(row);
  }

  return <Button compact variant="quiet" label={label} onPress={askFirst} {...button} />;
}
