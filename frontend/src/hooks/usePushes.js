import { findFocusedRoute, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { loadPush } from "../services/push/loadPush";
import useOpenMessage from "./useOpenMessage";

/** For the screen at the bottom of the stack, which is there for as long as the app is. */
export default function usePushes() {
  const navigation = useNavigation();
  const openMessage = useOpenMessage();

  useEffect(() => {
    if (!loadPush) return;
    const isInChat = () => findFocusedRoute(navigation.getState()).name === "Chat";
    const following = loadPush().then((push) => push.followPushes({ isInChat, openMessage }));
    return () => void following.then((stop) => stop());
  }, [navigation, openMessage]);
}
