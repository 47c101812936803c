import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import useAnnouncement from "../../hooks/useAnnouncement";
import useOfflineAccess from "../../hooks/useOfflineAccess";
import useOfflineLock from "../../hooks/useOfflineLock";
import useOnline from "../../hooks/useOnline";
import { offlineStore } from "../../services/offline/store";
import BlankState from "../ui/BlankState";
import QueryState from "../ui/QueryState";

/** QueryState for what the offline store keeps. Without Plus, it says why that is out of reach. */
export default function OfflineQueryState({ query, ...props }) {
  const { t } = useTranslation();
  const online = useOnline();
  const access = useOfflineAccess();
  const locked = useOfflineLock(query);
  const storeLoaded = useStore(offlineStore, ({ loaded }) => loaded);
  const failed = query.data === undefined && query.isError;

  if (locked) {
    const words = { title: t("offline.ended"), text: t("offline.endedHint") };
    return <OutOfReach icon="lock" {...words} query={query} />;
  }
  if (failed && !online && access === "none") {
    const words = { title: t("ui.offline"), text: t("offline.plusAdds") };
    return <OutOfReach icon="link-slash" {...words} query={query} />;
  }
  // At a cold start, a call can fail sooner than the store is read.
  return <QueryState query={failed && !storeLoaded ? {} : query} {...props} />;
}

function OutOfReach({ query, ...state }) {
  const { t } = useTranslation();
  useAnnouncement(state.title);
  const action = { label: t("ui.retry"), icon: "rotate-right", onPress: () => query.refetch() };
  return <BlankState role="alert" action={action} {...state} />;
}
