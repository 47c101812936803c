import { useTranslation } from "react-i18next";

import Page from "../../components/layout/Page";
import UnsentCard from "../../components/outbox/UnsentCard";
import BlankState from "../../components/ui/BlankState";
import Notice from "../../components/ui/Notice";
import useOnline from "../../hooks/useOnline";
import useUnsentRows from "../../hooks/useUnsentRows";
import { sendNow } from "../../services/outbox/sender";

export default function UnsentScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const rows = useUnsentRows();
  const retry = online ? { label: t("ui.retry"), onPress: sendNow } : undefined;

  return (
    <Page title={t("outbox.title")}>
      {rows.length === 0 && (
        <BlankState icon="circle-check" title={t("outbox.empty")} text={t("outbox.kept")} />
      )}
      {rows.some(({ state }) => state === "waiting") && (
        <Notice text={t("outbox.kept")} action={retry} />
      )}
      {rows.map((row) => (
        <UnsentCard key={row.id} row={row} />
      ))}
    </Page>
  );
}
