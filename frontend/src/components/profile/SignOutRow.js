import { useTranslation } from "react-i18next";

import { useDialogs } from "../../context/DialogContext";
import { signOut } from "../../services/account/session";
import MenuRow from "../ui/MenuRow";

export default function SignOutRow() {
  const { t } = useTranslation();
  const { confirm } = useDialogs();

  async function askFirst() {
    const agreed = await confirm({
      title: t("profile.signOut.question"),
      text: t("profile.signOut.text"),
      confirmLabel: t("profile.signOut.action"),
      danger: true,
    });
    if (agreed) await signOut();
  }

  return (
    <MenuRow
      danger
      icon="right-from-bracket"
      title={t("profile.signOut.action")}
      onPress={askFirst}
    />
  );
}
