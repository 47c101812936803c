import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import useLatestCallback from "use-latest-callback";

import { useDialogs } from "../context/DialogContext";
import { holds } from "../utils/chat/timeline";
import { errorText } from "../utils/errorText";

/** Moves the `list` to a message, which becomes the `spotlight`, or to the newest, loading what it must. */
export default function useChatJumps({ query: { data: timeline }, opening }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const list = useRef(null);
  const [spotlight, setSpotlight] = useState({ id: null, turn: 0 });

  const showFailure = (error) => toast(errorText(t, error));

  const showMessage = useLatestCallback(async (id) => {
    try {
      const shown =
        timeline && holds(timeline.messages, id) ? timeline : await opening.mutateAsync(id);
      if (shown) setSpotlight(({ turn }) => ({ id, turn: turn + 1, edition: shown.edition }));
      else toast(t("chat.deleted"));
    } catch (error) {
      showFailure(error);
    }
  });

  const showNewest = useLatestCallback(() => {
    if (timeline?.hasNewer) opening.mutateAsync(null).catch(showFailure);
    else list.current?.scrollToEnd({ animated: false });
  });

  return {
    list,
    // A list that starts where it should cannot miss, as a scroll past unmeasured rows can.
    listKey: `${timeline?.edition} ${spotlight.turn}`,
    spotlightId: spotlight.edition === timeline?.edition ? spotlight.id : null,
    showMessage,
    showNewest,
  };
}
