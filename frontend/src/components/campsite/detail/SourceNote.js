import { useTranslation } from "react-i18next";

import useFormat from "../../../hooks/useFormat";
import Text from "../../ui/Text";

export default function SourceNote({ site }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = [
    t("campsite.updated", { date: format.date(site.updatedAt) }),
    site.osmId && t("map.credit"),
  ];
  return (
    <Text variant="small" color="textSoft" center>
      {lines.filter(Boolean).join("\n")}
    </Text>
  );
}
