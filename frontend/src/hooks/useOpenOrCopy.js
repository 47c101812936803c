import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useDialogs } from "../context/DialogContext";

export default function useOpenOrCopy() {
  const { t } = useTranslation();
  const { toast } = useDialogs();

  async function copy(text, message) {
    if (await setStringAsync(text)) toast(message);
  }

  // A tablet cannot dial, but its owner still wants the number.
  const open = (url, text) =>
    Linking.openURL(url).catch(() => copy(text, t("campsite.cannotOpen")));

  return { open, copy };
}
