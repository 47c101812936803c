import { setStringAsync } from "expo-clipboard";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import useLatestCallback from "use-latest-callback";

import { useDialogs } from "../context/DialogContext";
import { discardRow } from "../services/outbox/outbox";
import useSafetyActions from "./useSafetyActions";
import { SLIDE_MS } from "./useSheetMotion";
import useTranslateActions from "./useTranslateActions";

/** What a tap on a message's parts does. The handlers never change, so rows need not redraw. */
export default function useMessageActions({ user, composer, showMessage }) {
  const { t } = useTranslation();
  const { offer, toast } = useDialogs();
  const { forPost, forPerson } = useSafetyActions();
  const translation = useTranslateActions();
  const canWrite = !user.suspended;

  const onMenu = useLatestCallback((message) => {
    const { author, text, outboxRow } = message;
    const reply = () => composer.current?.reply(message);
    const copy = () => setStringAsync(text).then((copied) => copied && toast(t("ui.copied")));
    // The menu closes first, or a double tap could land on a button that gives consent.
    const translate = () => setTimeout(translation.translate, SLIDE_MS, message);
    const discard = () => discardRow(outboxRow);
    const actions = [
      canWrite && !outboxRow && { icon: "reply", label: t("chat.reply"), onPress: reply },
      !outboxRow && { icon: "language", label: t("translation.translate"), onPress: translate },
      { icon: "copy", label: t("chat.copy"), onPress: copy },
      outboxRow?.state === "waiting" && {
        icon: "trash",
        label: t("outbox.discard"),
        variant: "danger",
        onPress: discard,
      },
      ...forPost("message", message),
    ];
    offer({ title: author.displayName, actions: actions.filter(Boolean) });
  });
  const onSender = useLatestCallback((person) =>
    offer({ title: person.displayName, actions: forPerson(person) }),
  );
  const onEdit = useLatestCallback((message) => composer.current.edit(message));

  return useMemo(
    () => ({
      onMenu,
      onSender,
      translation,
      onShowQuoted: showMessage,
      onEdit: canWrite ? onEdit : undefined,
    }),
    [onMenu, onSender, translation, showMessage, onEdit, canWrite],
  );
}
