import { useTranslation } from "react-i18next";

import useRouteActions from "../../hooks/useRouteActions";
import Button from "../ui/Button";

export default function NavigateButton({ destination, mode, ...look }) {
  const { t } = useTranslation();
  const { handOver } = useRouteActions();
  return (
    <Button
      compact
      {...look}
      icon="location-arrow"
      label={t("route.handOver.action")}
      onPress={() => handOver(destination, mode)}
    />
  );
}
