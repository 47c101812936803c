import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import RoundButton from "../ui/RoundButton";

export default function BackButton({ variant, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="arrow-left"
      variant={variant}
      label={t("ui.back")}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
