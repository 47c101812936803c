import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import useAccount from "./useAccount";

/**
 * Wraps the handler of a tap that needs an account. A guest signs in first, and the handler runs
 * when they land back on this screen. If they give up, it does not run.
 */
export default function useAccountAction(action) {
  const navigation = useNavigation();
  const { user } = useAccount();
  const waitingArguments = useRef(null);

  const goOn = useEffectEvent(() => {
    const waiting = waitingArguments.current;
    waitingArguments.current = null;
    if (waiting && user) action(...waiting);
  });
  useEffect(() => navigation.addListener("focus", () => goOn()), [navigation]);

  return (...given) => {
    if (user) return action(...given);
    waitingArguments.current = given;
    navigation.navigate("SignIn");
  };
}
