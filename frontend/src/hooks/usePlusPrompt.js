import { useNavigation } from "@react-navigation/native";

/** Gives the handler for a locked control. It takes the feature's name in `PLUS_FEATURES`. */
export default function usePlusPrompt() {
  const navigation = useNavigation();
  return (feature) => navigation.navigate("Paywall", { for: feature });
}
