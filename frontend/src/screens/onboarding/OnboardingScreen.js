import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

import LocationStep from "../../components/onboarding/LocationStep";
import NearbyPins from "../../components/onboarding/NearbyPins";
import OnboardingLayout from "../../components/onboarding/OnboardingLayout";
import WelcomeStep from "../../components/onboarding/WelcomeStep";
import { setPreferences } from "../../services/preferences";

export default function OnboardingScreen() {
  const [welcomed, setWelcomed] = useState(false);

  useEffect(() => {
    if (!welcomed || Platform.OS !== "android") return;
    const backKey = BackHandler.addEventListener("hardwareBackPress", () => {
      setWelcomed(false);
      return true;
    });
    return () => backKey.remove();
  }, [welcomed]);

  return (
    <OnboardingLayout overlay={welcomed && <NearbyPins />}>
      {welcomed ? (
        <LocationStep
          onBack={() => setWelcomed(false)}
          onDone={() => setPreferences({ onboarded: true })}
        />
      ) : (
        <WelcomeStep onDone={() => setWelcomed(true)} />
      )}
    </OnboardingLayout>
  );
}
