import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import usePushPermission from "../../hooks/usePushPermission";
import Notice from "../ui/Notice";

/** Says what keeps pushes from this device, if anything does. */
export default function PushNotice() {
  const { t } = useTranslation();
  const { canReceive, permission, ask } = usePushPermission();
  if (!canReceive) return <Notice icon="inbox" text={t("notifications.inboxOnly")} />;
  if (!permission || permission.granted) return null;

  const action = permission.canAskAgain
    ? { label: t("notifications.turnOn"), onPress: ask }
    : { label: t("errors.location.openSettings"), onPress: () => Linking.openSettings() };
  return <Notice tone="warning" icon="bell-slash" text={t("notifications.off")} action={action} />;
}
