import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import SignInSteps from "../../components/signIn/SignInSteps";
import useAccount from "../../hooks/useAccount";

export default function SignInScreen({ navigation }) {
  const { user } = useAccount();
  const finished = useIsFocused() && user !== null;

  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  return <SignInSteps />;
}
