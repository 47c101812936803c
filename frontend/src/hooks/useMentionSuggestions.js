import { MAX_SUGGESTED } from "@campfern/common/chat";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";

import { fetchWriters } from "../services/api/chat";
import { distinctPeople, matchingPeople } from "../utils/chat/mentions";
import useBlockedIds from "./useBlockedIds";

const TYPING_PAUSE_MS = 250;

function useWriters(country, q, enabled) {
  return useQuery({
    queryKey: ["chat", "writers", country, q],
    queryFn: ({ signal }) => fetchWriters(country, q, signal),
    placeholderData: keepPreviousData,
    enabled,
  }).data?.items;
}

/**
 * The people `suggested` for what is `typed` after an @, and all the `writers` that the server has
 * named. Until it answers, the `authors` of the messages at hand stand in.
 */
export default function useMentionSuggestions(country, typed, authors) {
  const isTyping = typed !== undefined;
  const [q] = useDebounce(typed, TYPING_PAUSE_MS);
  const latest = useWriters(country, "", isTyping);
  const found = useWriters(country, q || null, Boolean(q) && latest?.length === MAX_SUGGESTED);
  const blockedIds = useBlockedIds();
  const known = distinctPeople([...(latest ?? authors), ...(found ?? [])]);
  const writers = known.filter(({ id }) => !blockedIds.includes(id));
  return {
    writers,
    suggested: isTyping ? matchingPeople(writers, typed).slice(0, MAX_SUGGESTED) : [],
  };
}
