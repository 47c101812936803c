import { useTranslation } from "react-i18next";

import useGoBack from "../../hooks/useGoBack";
import RoundButton from "../ui/RoundButton";

export default function BackButton({ variant, onPress }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <RoundButton
      icon="arrow-left"
      variant={variant}
      label={t("ui.back")}
      onPress={onPress ?? goBack}
    />
  );
}
