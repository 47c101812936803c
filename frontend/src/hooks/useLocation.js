import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { useStore } from "zustand";

import { useDialogs } from "../context/DialogContext";
import { askForLocation, locate, locationStore } from "../services/location";

async function pointToSettings(t, dialogs, { canAskAgain }) {
  // A page can neither open its browser's settings nor learn whether it may ask again.
  if (Platform.OS === "web") return dialogs.toast(t("errors.location.allowInBrowser"));
  if (canAskAgain) return;
  const agreed = await dialogs.confirm({
    title: t("errors.location.blocked"),
    text: t("errors.location.allowInSettings"),
    confirmLabel: t("errors.location.openSettings"),
  });
  if (agreed) await Linking.openSettings();
}

/**
 * Gives `status`, `position`, `locating` and `request()`. A request asks for permission if need be
 * and resolves to a fresh position, or to null after telling the user what is in the way.
 */
export default function useLocation() {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const location = useStore(locationStore);

  const request = useCallback(async () => {
    const deniedBefore = locationStore.getState().status === "denied";
    const permission = await askForLocation();
    if (permission.status !== "granted") {
      // Someone who has only just said no is not pressed again.
      if (deniedBefore) await pointToSettings(t, dialogs, permission);
      return null;
    }
    const position = await locate({ mayShowUserSettingsDialog: true });
    if (!position) dialogs.toast(t("errors.location.noFix"));
    return position;
  }, [t, dialogs]);

  return { ...location, request };
}
