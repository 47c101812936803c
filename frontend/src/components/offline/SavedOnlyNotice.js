import { useTranslation } from "react-i18next";

import useOnline from "../../hooks/useOnline";
import Notice from "../ui/Notice";

/** Says that saved campsites stand in for a `query` that has no answer. */
export default function SavedOnlyNotice({ query }) {
  const { t } = useTranslation();
  const retry = useOnline() && { label: t("ui.retry"), onPress: () => query.refetch() };
  return <Notice icon="heart" text={t("offline.savedOnly")} action={retry} />;
}
