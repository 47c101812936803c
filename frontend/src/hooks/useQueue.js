import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";
import { fetchQueue, postDecision } from "../services/api/moderation";
import { refreshModerated } from "../services/moderated";
import { errorText } from "../utils/errorText";
import usePagedQuery from "./usePagedQuery";
import { COUNTS_KEY } from "./useQueueCounts";

/** Another moderator was first, or the author has deleted it. */
const needsNoDecision = ({ code }) => ["already_decided", "not_found"].includes(code);

/** One of the four queues. `decide` rejects only if its item is still to be decided. */
export default function useQueue(queue) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const queryClient = useQueryClient();
  const queryKey = ["moderation", "queue", queue];

  async function fetchPage(page) {
    const answer = await fetchQueue(queue, page);
    // So that a tab's count never disagrees with the list beneath it.
    queryClient.setQueryData(COUNTS_KEY, answer.counts);
    return answer;
  }

  function takeOut({ id }) {
    const without = (page) => ({ ...page, items: page.items.filter((item) => item.id !== id) });
    queryClient.setQueryData(
      queryKey,
      (data) => data && { ...data, pages: data.pages.map(without) },
    );
  }

  async function decide(item, { action, done }, note) {
    try {
      await postDecision(queue, item.id, { action, note });
      toast(t(`moderation.actions.${done}`));
    } catch (error) {
      if (!needsNoDecision(error)) throw error;
      toast(errorText(t, error));
    }
    takeOut(item);
    refreshModerated();
  }

  return { query: usePagedQuery({ queryKey, fetchPage, staleTime: 0 }), decide };
}
