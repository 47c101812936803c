import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useColors } from "../../theme/themed";

export default function Spinner({ color = "primary", ...props }) {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t("ui.loading")} color={colors[color]} {...props} />;
}
