import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useBackPress from "../../hooks/useBackPress";
import RoundButton from "../ui/RoundButton";

/** It leaves the screen, unless `onPress` does something else. Android's back button does the same. */
export default function BackButton({ variant, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useBackPress(Boolean(onPress), () => onPress());
  return (
    <RoundButton
      icon="arrow-left"
      variant={variant}
      label={t("ui.back")}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
