import { useTranslation } from "react-i18next";

import HomeCountryRow from "../profile/HomeCountryRow";
import LanguageRow from "../profile/LanguageRow";
import Button from "../ui/Button";
import Card from "../ui/Card";
import StepHeading from "./StepHeading";

export default function WelcomeStep({ onDone }) {
  const { t } = useTranslation();
  return (
    <>
      <StepHeading
        step={1}
        title={t("onboarding.welcome.title")}
        text={t("onboarding.welcome.text")}
      />
      <Card rows>
        <LanguageRow />
        <HomeCountryRow />
      </Card>
      <Button label={t("ui.continue")} onPress={onDone} />
    </>
  );
}
