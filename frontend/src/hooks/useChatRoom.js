import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useRef, useState } from "react";

import { linkRoom } from "../services/chat/link";
import { createRoom } from "../services/chat/room";

/**
 * A room's timeline as a `query`, kept live while the screen is in view, with the `state` of that
 * `link`. The other three are mutations that move along the room.
 */
export default function useChatRoom(user, country) {
  const room = useMemo(() => createRoom(user.id, country), [user.id, country]);
  const focused = useIsFocused();
  const link = useRef(null);
  const [state, setState] = useState("connecting");

  const query = useQuery({
    queryKey: room.queryKey,
    queryFn: ({ signal }) => room.catchUp(signal),
    // The link catches up whenever something may have been missed.
    staleTime: Infinity,
    // Unchanged messages keep their identity already.
    structuralSharing: false,
  });

  useEffect(() => {
    if (!focused) return;
    link.current = linkRoom(room, setState);
    return link.current.stop;
  }, [room, focused]);

  const older = useMutation({ mutationFn: room.loadOlder, gcTime: 0 });
  const { mutate: loadOlder } = older;
  // A block can take away every message at hand, which leaves nothing to scroll back from.
  const isEmptied = query.data?.hasOlder && query.data.messages.length === 0;
  useEffect(() => {
    if (isEmptied && state === "live") loadOlder();
  }, [isEmptied, state, loadOlder]);

  return {
    query,
    link: { state, retry: () => link.current.reconnect() },
    older,
    newer: useMutation({ mutationFn: () => room.catchUp(), gcTime: 0 }),
    opening: useMutation({ mutationFn: room.openAt, gcTime: 0 }),
  };
}
