import { setStringAsync } from "expo-clipboard";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import useLatestCallback from "use-latest-callback";

import { useDialogs } from "../context/DialogContext";

/** What a tap on a message's parts does. The handlers never change, so rows need not redraw. */
export default function useMessageActions({ user, composer, showMessage }) {
  const { t } = useTranslation();
  const { choose, toast } = useDialogs();
  const canWrite = !user.suspended;

  const onMenu = useLatestCallback(async (message) => {
    const { author, text, outboxRow } = message;
    const copy = () => setStringAsync(text).then(() => toast(t("ui.copied")));
    const entries = [
      canWrite &&
        !outboxRow && {
          icon: "reply",
          label: t("chat.reply"),
          act: () => composer.current?.reply(message),
        },
      { icon: "copy", label: t("chat.copy"), act: copy },
    ].filter(Boolean);
    const options = entries.map(({ icon, label }, value) => ({ icon, label, value }));
    entries[await choose({ title: author.displayName, options })]?.act();
  });
  const onSender = useLatestCallback(() => {});
  const onEdit = useLatestCallback((message) => composer.current.edit(message));

  return useMemo(
    () => ({ onMenu, onSender, onShowQuoted: showMessage, onEdit: canWrite ? onEdit : undefined }),
    [onMenu, onSender, showMessage, onEdit, canWrite],
  );
}
