import { useLinkBuilder, useNavigation } from "@react-navigation/native";

/** Goes back, or to the map from a screen that a link opened with nothing beneath it. */
export default function useGoBack() {
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.dispatch(buildAction("/"));
}
