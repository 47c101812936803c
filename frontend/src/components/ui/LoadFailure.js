import { useTranslation } from "react-i18next";

import useAnnouncement from "../../hooks/useAnnouncement";
import useOnline from "../../hooks/useOnline";
import { errorText } from "../../utils/errorText";
import BlankState from "./BlankState";
import Notice from "./Notice";

/** Why something did not load, with a retry. `inline` is for beside content that did. */
export default function LoadFailure({ error, onRetry, inline }) {
  const { t } = useTranslation();
  const state = useOnline()
    ? { icon: "cloud-rain", title: t("ui.loadFailed"), text: errorText(t, error) }
    : { icon: "link-slash", title: t("ui.offline"), text: t("ui.offlineHint") };
  const action = { label: t("ui.retry"), icon: "rotate-right", onPress: () => onRetry() };
  useAnnouncement(state.title);

  if (inline) return <Notice tone="warning" icon={state.icon} text={state.text} action={action} />;
  return <BlankState role="alert" {...state} action={action} />;
}
