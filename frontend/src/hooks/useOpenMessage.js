import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Gives the function that shows a chat message in its room, from any screen. */
export default function useOpenMessage() {
  const navigation = useNavigation();
  return useCallback(
    ({ country, messageId }) =>
      navigation.popTo("Tabs", { screen: "Chat", params: { country, messageId } }),
    [navigation],
  );
}
