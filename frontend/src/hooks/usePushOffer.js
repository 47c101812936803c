import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";
import { preferencesStore, setPreferences } from "../services/preferences";
import { loadPush } from "../services/push/loadPush";

/** Gives a function for when the user has written something that may be answered. It asks once. */
export default function usePushOffer() {
  const { t } = useTranslation();
  const { confirm } = useDialogs();

  return async function offerPush() {
    if (!loadPush || preferencesStore.getState().pushOffered) return;
    await setPreferences({ pushOffered: true });
    const push = await loadPush();
    const { granted, canAskAgain } = await push.readPermission();
    if (granted || !canAskAgain) return;
    const agreed = await confirm({
      title: t("notifications.offer.title"),
      text: t("notifications.offer.text"),
      confirmLabel: t("notifications.turnOn"),
      cancelLabel: t("onboarding.location.skip"),
    });
    if (agreed) await push.askForPermission();
  };
}
