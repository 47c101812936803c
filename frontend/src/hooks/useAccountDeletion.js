import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";
import { deleteAccount } from "../services/account/deleteAccount";

export default function useAccountDeletion() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, toast } = useDialogs();
  const { mutate, isPending, error } = useMutation({
    mutationFn: deleteAccount,
    onSuccess() {
      toast(t("settings.delete.done"));
      navigation.popTo("Tabs", { screen: "Profile" });
    },
  });

  async function askFirst() {
    const agreed = await confirm({
      title: t("settings.delete.question"),
      text: t("settings.delete.final"),
      confirmLabel: t("settings.delete.title"),
      danger: true,
    });
    if (agreed) mutate();
  }

  return { askFirst, busy: isPending, error };
}
