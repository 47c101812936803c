import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import useCampsiteActions from "../../../hooks/useCampsiteActions";
import RoundButton from "../../ui/RoundButton";

const ICON = Platform.OS === "ios" ? "arrow-up-from-bracket" : "share-nodes";

export default function ShareButton({ site }) {
  const { t } = useTranslation();
  const { share } = useCampsiteActions(site);
  return <RoundButton icon={ICON} label={t("campsite.share")} onPress={share} />;
}
