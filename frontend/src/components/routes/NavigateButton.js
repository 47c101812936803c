import { useTranslation } from "react-i18next";

import useRouteActions from "../../hooks/useRouteActions";
import Button from "../ui/Button";

export default function NavigateButton({ destination, mode, variant }) {
  const { t } = useTranslation();
  const { handOver } = useRouteActions();
  return (
    <Button compact variant={variant} icon="location-arrow" label={t("route.handOver.action")} onPress={() => handOver(destination, mode)} />
  );
}
