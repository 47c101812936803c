import { useState } from "react";

import LocationStep from "../../components/onboarding/LocationStep";
import NearbyPins from "../../components/onboarding/NearbyPins";
import OnboardingLayout from "../../components/onboarding/OnboardingLayout";
import WelcomeStep from "../../components/onboarding/WelcomeStep";
import useBackPress from "../../hooks/useBackPress";
import { setPreferences } from "../../services/preferences";

export default function OnboardingScreen() {
  const [welcomed, setWelcomed] = useState(false);
  useBackPress(welcomed, () => setWelcomed(false));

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
