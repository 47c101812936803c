import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../../context/DialogContext";
import useAccount from "../../hooks/useAccount";
import { signOut } from "../../services/account/session";
import { countUnsent } from "../../services/outbox/outbox";
import MenuRow from "../ui/MenuRow";

export default function SignOutRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { isPlus } = useAccount();

  async function askFirst() {
    const count = countUnsent();
    const warnings = [
      count > 0 && t("profile.signOut.unsent", { count }),
      isPlus && t("profile.signOut.offlineData"),
      t("profile.signOut.text"),
    ];
    const agreed = await confirm({
      title: t("profile.signOut.question"),
      text: warnings.filter(Boolean).join("\n\n"),
      confirmLabel: t("profile.signOut.action"),
      danger: true,
    });
    if (!agreed) return;
    navigation.popTo("Tabs", { screen: "Profile" });
    await signOut();
  }

  return (
    <MenuRow
      icon="right-from-bracket"
      title={t("profile.signOut.action")}
      trailing={false}
      onPress={askFirst}
    />
  );
}
