import { useTranslation } from "react-i18next";

import useFormat from "../../hooks/useFormat";
import { milestoneText } from "../../utils/routes/milestones";
import Text from "../ui/Text";

export default function PlaceOnRoute({ site: { alongM, offM } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const milestone = milestoneText(t, format, alongM);
  return (
    <Text variant="smallStrong" color="primary">
      {t("along.where", { milestone, distance: format.distance(offM) })}
    </Text>
  );
}
