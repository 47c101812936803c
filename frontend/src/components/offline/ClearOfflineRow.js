import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../../context/DialogContext";
import useFormat from "../../hooks/useFormat";
import { clearOfflineStore, offlineBytes } from "../../services/offline/store";
import { clearTiles, tileBytes } from "../../services/tileCache";
import { errorText } from "../../utils/errorText";
import MenuRow from "../ui/MenuRow";
import Spinner from "../ui/Spinner";

/** Rounded up to a tenth, so that only nothing reads as 0. */
async function megabytesUsed() {
  const [tiles, store] = await Promise.all([tileBytes(), offlineBytes()]);
  return Math.ceil((tiles + store) / 100_000) / 10;
}

export default function ClearOfflineRow() {
  const { t } = useTranslation();
  const format = useFormat();
  const { confirm, toast } = useDialogs();
  const used = useQuery({ queryKey: ["offline", "space"], queryFn: megabytesUsed, staleTime: 0 });
  const clearing = useMutation({
    mutationFn: () => Promise.all([clearTiles(), clearOfflineStore()]),
    onSuccess: () => toast(t("map.clear.done")),
    onError: (error) => toast(errorText(t, error)),
    onSettled: () => used.refetch(),
  });
  const title = t("map.clear.title");

  async function ask() {
    const question = {
      title,
      text: t("map.clear.text"),
      confirmLabel: t("ui.clear"),
      danger: true,
    };
    if (await confirm(question)) clearing.mutate();
  }

  return (
    <MenuRow
      icon="broom"
      title={title}
      value={used.isSuccess ? t("map.clear.megabytes", { value: format.number(used.data) }) : null}
      busy={clearing.isPending}
      trailing={used.isPending || clearing.isPending ? <Spinner /> : undefined}
      onPress={ask}
    />
  );
}
