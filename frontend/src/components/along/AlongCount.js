import { useTranslation } from "react-i18next";

import useFormat from "../../hooks/useFormat";
import CountLine from "../explore/CountLine";

export default function AlongCount({ along: { query, sites, radiusM } }) {
  const { t } = useTranslation();
  const distance = useFormat().distance(radiusM);
  return (
    <CountLine query={query} words={sites && t("along.found", { count: sites.length, distance })} />
  );
}
