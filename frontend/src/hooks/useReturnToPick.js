import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform } from "react-native";

/** Opens the form again that was waiting for a photo when Android ended the app. */
export default function useReturnToPick() {
  const navigation = useNavigation();

  useEffect(() => {
    if (Platform.OS === "android") {
      import("../services/photos/openPick")
        .then(({ screenLeftWaiting }) => screenLeftWaiting())
        .then((screen) => screen && navigation.navigate(...screen), console.warn);
    }
  }, [navigation]);
}
