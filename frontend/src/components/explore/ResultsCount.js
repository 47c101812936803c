import { useTranslation } from "react-i18next";

import CountLine from "./CountLine";

function wordsFor(t, { query, count, exact }) {
  if (count || query.savedOnly)
    return exact ? t("map.campsites", { count }) : t("explore.about", { count });
  // The last area's answer says nothing of this one, so only its own can call it empty.
  return query.data && t("explore.empty");
}

export default function ResultsCount({ results }) {
  const { t } = useTranslation();
  return <CountLine query={results.query} words={wordsFor(t, results)} />;
}
